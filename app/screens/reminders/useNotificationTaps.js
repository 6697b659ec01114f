import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { useOpenReminder } from './useOpenReminder';
import { useAdapters } from '../../hooks/useAdapters';
import { markRemindersRead } from '../../store/reminders/thunks';

/** Opens each tapped notification, including one that was tapped before the caller mounted. */
export function useNotificationTaps() {
  const dispatch = useDispatch();
  const { notifications } = useAdapters();
  const openReminder = useOpenReminder();

  const handleTap = useEffectEvent((reminderId) => {
    dispatch(markRemindersRead([reminderId]));
    openReminder(reminderId);
  });
  useEffect(() => notifications.subscribeToTaps((id) => handleTap(id)), [notifications]);
}
