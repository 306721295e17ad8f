import { useEffect, useRef } from 'react';
import { api, type Notification } from '../../api/generatedApi';
import { useAppStore } from '../../store/hooks';
import { getServerNow } from '../../store/selectors';
import { displayAlerts } from '../../sync/localAlerts';
import { findNewNotifications } from '../../utils/alerts';

/**
 * Displays alerts for the items that each poll adds to `notifications`. The first value, which is
 * the saved response after a restart, raises none.
 */
export function useIncomingAlerts(notifications: Notification[] | undefined): void {
  const store = useAppStore();
  const previousNotifications = useRef(notifications);

  useEffect(() => {
    const previous = previousNotifications.current;
    previousNotifications.current = notifications;
    if (!notifications || !previous) {
      return;
    }
    const state = store.getState();
    const { hasReminderAlerts, hasActivityAlerts } = state.preferences;
    const added = findNewNotifications(notifications, previous, getServerNow(state));
    if (added.length > 0) {
      const enabled = added.filter(({ kind }) =>
        kind === 'due' ? hasReminderAlerts : hasActivityAlerts,
      );
      store.dispatch(displayAlerts(enabled));
      // Refreshes an open Notifications or Support screen.
      store.dispatch(api.util.invalidateTags(['Notifications']));
    }
  }, [store, notifications]);
}
