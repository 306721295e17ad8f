import { useEffect } from 'react';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useOptionalMembership } from '../../hooks/useMembership';
import { useGetNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsForeground } from '../../store/selectors';
import { replaceReminders } from '../../sync/localAlerts';
import { selectOpenTasks } from '../../sync/parkWork/localTasks';
import { planReminders } from '../../utils/reminders';

/** Keeps the phone's pending reminders equal to the nearest open tasks that it holds. */
export function useScheduledReminders(): void {
  const dispatch = useAppDispatch();
  const getNow = useGetNow();
  const membership = useOptionalMembership();
  const openTasks = useAppSelector(selectOpenTasks);
  const clockOffsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const isEnabled = useAppSelector(state => state.preferences.hasReminderAlerts);
  const { permission } = useAlertPermission();
  // A dependency, so that later reminders replace those that have fired.
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!permission) {
      return;
    }
    const reminders =
      membership && isEnabled && permission === 'granted'
        ? planReminders(openTasks, { ...membership, now: getNow(), clockOffsetMs })
        : [];
    dispatch(replaceReminders(reminders));
  }, [dispatch, getNow, membership, openTasks, clockOffsetMs, isEnabled, permission, isForeground]);
}
