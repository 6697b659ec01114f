import { ListCard } from '../../components/Card';
import { SwitchField } from '../../components/forms/SwitchField';
import { Section } from '../../components/Section';
import { toggleItem } from '../../domain/collections';

/** Picks the dependants who share a grant. value is their ids. */
export function DependantsField({ dependants, value, onChange }) {
  return (
    <Section title="Who else was granted this, with the same dates?">
      <ListCard>
        {dependants.map(({ id, name }) => (
          <SwitchField
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={() => onChange(toggleItem(value, id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
