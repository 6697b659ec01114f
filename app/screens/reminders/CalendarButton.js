import { CalendarPlus } from '@tamagui/lucide-icons/icons/CalendarPlus';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../services/errorMessages';
import { shareCalendar } from '../../store/export/thunks';
import { selectKeyDates } from '../../store/reminders/selectors';

// Apple's Calendar is not a share target.
const IOS_HINT = 'Send the file to yourself, then open it in Mail to add the dates.';

/** Shares the route's dates as an iCalendar file. */
export function CalendarButton() {
  const dispatch = useDispatch();
  const hasDates = useSelector((state) => selectKeyDates(state).length > 0);
  const { runAction } = useAsyncAction(() => {
    if (Platform.OS === 'ios') showToast(IOS_HINT, 'info');
    return dispatch(shareCalendar()).catch((error) => showToast(getErrorMessage(error), 'danger'));
  });
  if (!hasDates) return null;
  return (
    <IconButton icon={CalendarPlus} label="Add dates to calendar" isFilled onPress={runAction} />
  );
}
