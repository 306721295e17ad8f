export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens = <></>;
