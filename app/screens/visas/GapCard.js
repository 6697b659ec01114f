import { Link } from '@tamagui/lucide-icons/icons/Link';
import { Unlink } from '@tamagui/lucide-icons/icons/Unlink';
import { useDispatch } from 'react-redux';

import { GapField } from './GapField';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { countDaysBetween } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { saveRecord } from '../../store/records/thunks';

export function GapCard({ gap, visa }) {
  const dispatch = useDispatch();
  const length = formatCount(countDaysBetween(gap.startDate, gap.endDate) + 1, 'day');
  const chip = visa.appliedBeforeExpiry
    ? { tone: 'primary', icon: Link, label: `${length} waiting for a decision` }
    : { tone: 'warning', icon: Unlink, label: `Gap of ${length}` };
  return (
    <Card>
      <Chip alignSelf="flex-start" {...chip} />
      <GapField
        expiryDate={visa.expiryDate}
        value={visa.appliedBeforeExpiry}
        onChange={(appliedBeforeExpiry) => dispatch(saveRecord({ ...visa, appliedBeforeExpiry }))}
      />
    </Card>
  );
}
