import { Banknote } from '@tamagui/lucide-icons/icons/Banknote';
import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { CircleHelp } from '@tamagui/lucide-icons/icons/CircleHelp';
import { Info } from '@tamagui/lucide-icons/icons/Info';
import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SourceLink } from '../../components/SourceLink';
import { Text } from '../../components/Text';
import { formatPounds } from '../../domain/directory/jobs';
import { checkSalary, listSalaryCaveats } from '../../domain/directory/salaryCheck';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { selectSalaryThresholds } from '../../store/directory/selectors';
import { TONES } from '../../theme/colors';

const STATUS_STYLES = {
  met: { icon: CircleCheck, tone: 'primary', label: 'The salary meets this' },
  met_if_full_time: { icon: Info, tone: 'info', label: 'Met if you work full time' },
  within_range: { icon: Info, tone: 'info', label: 'Depends on the offer you get' },
  pay_scale: { icon: Info, tone: 'info', label: 'A national pay scale may apply instead' },
  depends_on_hours: { icon: Info, tone: 'info', label: 'Depends on your hours' },
  below: { icon: CircleAlert, tone: 'warning', label: 'The salary is below this' },
  unknown: { icon: CircleHelp, tone: 'neutral', label: 'Unknown' },
};

/** job is a board job or a job application. */
export function SalaryCheck({ job }) {
  const thresholds = useSelector(selectSalaryThresholds);
  if (thresholds.length === 0) return null;

  const caveat = listSalaryCaveats(job).join('\n\n');
  return (
    <Section title="Salary check">
      <ListCard>
        {job.salaryText ? (
          <ListRow
            icon={Banknote}
            tone="neutral"
            title="The advert says"
            subtitle={job.salaryText}
          />
        ) : null}
        {checkSalary(job, thresholds).map((result) => (
          <ThresholdRow key={result.key} result={result} />
        ))}
      </ListCard>
      {caveat && <Notice tone={job.occupation ? 'warning' : 'info'} text={caveat} />}
    </Section>
  );
}

function ThresholdRow({ result }) {
  const { title, amount, description, status, sourceUrl } = result;
  const { icon, tone, label } = STATUS_STYLES[status];
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow icon={icon} tone={tone} title={amount ? `${title}: ${formatPounds(amount)}` : title}>
      <Text variant="label" color={TONES[tone].color}>
        {label}
      </Text>
      <Text variant="caption">{description}</Text>
      {sourceUrl && (
        <YStack marginVertical={isTextLarge ? 0 : -10}>
          <SourceLink source={result} label="Source" textAlign="left" />
        </YStack>
      )}
    </ListRow>
  );
}
