import { RequirementRow } from './RequirementRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { groupBy } from '../../domain/collections';
import { CATEGORY_LABELS } from '../../domain/labels';

export function RequirementGroups({ requirements, onAttach }) {
  const requirementsByCategory = groupBy(requirements, (requirement) => requirement.category);
  return Object.entries(CATEGORY_LABELS)
    .filter(([category]) => requirementsByCategory.has(category))
    .map(([category, title]) => (
      <Section key={category} title={title}>
        <ListCard>
          {requirementsByCategory.get(category).map((requirement) => (
            <RequirementRow key={requirement.id} requirement={requirement} onAttach={onAttach} />
          ))}
        </ListCard>
      </Section>
    ));
}
