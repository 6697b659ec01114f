import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { Copy } from '@tamagui/lucide-icons/icons/Copy';
import { useSelector } from 'react-redux';

import { CheckMark } from '../../../components/CheckMark';
import { ListRow } from '../../../components/ListRow';
import { selectToday } from '../../../store/device/slice';
import { TripSummaryRow } from '../TripSummaryRow';

const MAX_DESCRIPTION_LENGTH = 60;

/** One result of reviewImport. */
export function ImportRow({ row, onToggle, onFix }) {
  const today = useSelector(selectToday);
  const { rowNumber, status, message, country, reason } = row;
  const description = (country || reason).slice(0, MAX_DESCRIPTION_LENGTH);
  const title = [`Row ${rowNumber}`, description].filter(Boolean).join(': ');

  if (status === 'duplicate') {
    return <ListRow icon={Copy} tone="neutral" title={title} subtitle={message} />;
  }
  if (status === 'invalid') {
    return (
      <ListRow
        icon={CircleAlert}
        tone="danger"
        title={title}
        subtitle={message}
        actionLabel="Fix"
        onPress={() => onFix(row)}
      />
    );
  }
  return (
    <TripSummaryRow
      role="checkbox"
      aria-checked={status === 'ready'}
      trip={row}
      today={today}
      leading={<CheckMark isChecked={status === 'ready'} />}
      trailing={false}
      onPress={() => onToggle(row)}
    />
  );
}
