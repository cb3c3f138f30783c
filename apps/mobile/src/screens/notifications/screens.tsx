export type NotificationsParamList = {
  Notifications: undefined;
  Announcement: undefined;
  DeliveryLog: undefined;
};

export const notificationsScreens = null;
