import { BadgeCheck } from '@tamagui/lucide-icons/icons/BadgeCheck';
import { CircleHelp } from '@tamagui/lucide-icons/icons/CircleHelp';
import { useSelector } from 'react-redux';
import { XStack } from 'tamagui';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SavableRow } from '../../components/SavableRow';
import { Text } from '../../components/Text';
import { describePostingAge, describeSalary } from '../../domain/directory/jobs';
import { isRestricted } from '../../domain/directory/occupations';
import { getStandardRateStatus } from '../../domain/directory/salaryCheck';
import { toSavedJob } from '../../domain/directory/savedItems';
import { getInitials } from '../../domain/format';
import { selectToday } from '../../store/device/slice';
import { selectSalaryThresholds } from '../../store/directory/selectors';

export function JobCard({ job, onPress }) {
  const today = useSelector(selectToday);
  const rateChip = getRateChip(job, useSelector(selectSalaryThresholds));
  // Screen readers use the row's button. The card only widens the touch target.
  return (
    <Card onPress={onPress} pressStyle={onPress && { opacity: 0.6 }}>
      <SavableRow item={toSavedJob(job)} initials={getInitials(job.employer)} onPress={onPress} />
      <XStack flexWrap="wrap" columnGap="$sm" alignItems="center" justifyContent="space-between">
        <Text variant="strong">{describeSalary(job)}</Text>
        <Text variant="caption">{describePostingAge(job.postedAt, today)}</Text>
      </XStack>
      <ChipGroup>
        {job.sponsorLicensed ? (
          <Chip icon={BadgeCheck} label="Licensed sponsor" />
        ) : (
          <Chip icon={CircleHelp} tone="neutral" label="Not found on the register" />
        )}
        {rateChip && <Chip {...rateChip} />}
        {isRestricted(job.occupation) && <Chip tone="warning" label="Occupation restricted" />}
      </ChipGroup>
    </Card>
  );
}

function getRateChip(job, thresholds) {
  const rateName = job.occupation?.goingRate ? 'standard rate' : 'general threshold';
  const chipsByStatus = {
    met: { tone: 'primary', label: `Meets ${rateName}` },
    met_if_full_time: { tone: 'info', label: `Meets ${rateName} if full time` },
    within_range: { tone: 'info', label: `May meet ${rateName}` },
    depends_on_hours: { tone: 'info', label: `May meet ${rateName}` },
    pay_scale: { tone: 'info', label: 'Pay scale may apply' },
    below: { tone: 'warning', label: `Below ${rateName}` },
    ineligible: { tone: 'danger', label: 'Occupation not eligible' },
  };
  return chipsByStatus[getStandardRateStatus(job, thresholds)];
}
