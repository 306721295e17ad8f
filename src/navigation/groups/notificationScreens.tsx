import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../stack';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens = (
  <Stack.Screen name="Notifications" component={NotificationsScreen} />
);
