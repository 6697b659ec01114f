import { CalendarPlus } from '@tamagui/lucide-icons/icons/CalendarPlus';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../services/errorMessages';
import { selectKeyDates } from '../../store/reminders/selectors';
import { shareCalendar } from '../../store/reminders/thunks';

/** Shares the route's dates as an iCalendar file. */
export function CalendarButton() {
  const dispatch = useDispatch();
  const hasDates = useSelector((state) => selectKeyDates(state).length > 0);
  const { runAction } = useAsyncAction(() =>
    dispatch(shareCalendar()).catch((error) => showToast(getErrorMessage(error), 'danger')),
  );
  if (!hasDates) return null;
  return (
    <IconButton icon={CalendarPlus} label="Add dates to calendar" isFilled onPress={runAction} />
  );
}
