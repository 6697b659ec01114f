import { useDispatch, useSelector } from 'react-redux';
import { XStack } from 'tamagui';

import { LeadTimeOption } from './LeadTimeOption';
import { Card, ListCard } from '../../components/Card';
import { SwitchField } from '../../components/forms/SwitchField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { toggleItem } from '../../domain/collections';
import { LEAD_DAY_OPTIONS } from '../../domain/reminders/settings';
import { selectReminderSettings } from '../../store/reminders/selectors';
import { updateReminderSettings } from '../../store/reminders/thunks';
import { REMINDER_KINDS } from '../reminders/reminderKinds';

export function ReminderSections() {
  const dispatch = useDispatch();
  const { disabledKinds, leadDays, emailEnabled } = useSelector(selectReminderSettings);
  const updateSettings = (fields) => dispatch(updateReminderSettings(fields));

  function toggleLeadTime(dayCount) {
    const nextLeadDays = toggleItem(leadDays, dayCount);
    if (nextLeadDays.length > 0) updateSettings({ leadDays: nextLeadDays });
    else showToast('Keep at least one. Choose another first.', 'info');
  }

  return (
    <>
      <Section title="Remind me about">
        <ListCard>
          {Object.entries(REMINDER_KINDS).map(([kind, { label, hint }]) => (
            <SwitchField
              key={kind}
              label={label}
              hint={hint}
              value={!disabledKinds.includes(kind)}
              onChange={() => updateSettings({ disabledKinds: toggleItem(disabledKinds, kind) })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="When and how">
        <Card>
          <Text variant="strong">How early</Text>
          <Text variant="caption">
            Before an expiry or a last day to apply. Reminders come at 09:00 your time.
          </Text>
          <XStack role="group" aria-label="How early" flexWrap="wrap" gap="$sm" marginTop="$xs">
            {LEAD_DAY_OPTIONS.map((dayCount) => (
              <LeadTimeOption
                key={dayCount}
                dayCount={dayCount}
                isChecked={leadDays.includes(dayCount)}
                onPress={() => toggleLeadTime(dayCount)}
              />
            ))}
          </XStack>
        </Card>
        <ListCard>
          <SwitchField
            label="E-mail reminders"
            hint="Also send them to your sign-in address"
            value={emailEnabled}
            onChange={(value) => updateSettings({ emailEnabled: value })}
          />
        </ListCard>
      </Section>
    </>
  );
}
