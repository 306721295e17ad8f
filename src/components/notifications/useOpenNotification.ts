import { StackActions, useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { type Notification, useUpdateNotificationMutation } from '../../api/generatedApi';
import type { NotificationTarget } from '../../utils/alerts';
import { getTargetRoute } from './targetRoute';

/** Returns a function that opens a notification's target and, if it has an `id`, marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const [updateNotification] = useUpdateNotificationMutation();

  return (notification: NotificationTarget & Partial<Notification>) => {
    if (notification.id && !notification.read) {
      // Not awaited: the target opens offline too, and the notification then stays unread.
      updateNotification({ id: notification.id, body: { read: true } });
    }
    const route = getTargetRoute(notification);
    const currentRoute = navigation.getState()?.routes.at(-1);
    const isOpen =
      route?.name === currentRoute?.name && shallowEqual(route?.params, currentRoute?.params);
    if (route && !isOpen) {
      // `navigate` would reuse an open screen of the same name, with another record's input in it.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  };
}
