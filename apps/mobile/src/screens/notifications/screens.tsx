import type { Notification } from '@netrota/core/api/notifications';
import { Stack } from '../../navigation/routes';
import { AnnouncementFormScreen } from './announcements/AnnouncementFormScreen';
import { AnnouncementListScreen } from './announcements/AnnouncementListScreen';
import { DeliveryLogScreen } from './DeliveryLogScreen';
import { NotificationDetailScreen } from './NotificationDetailScreen';
import { NotificationListScreen } from './NotificationListScreen';

export type NotificationsParamList = {
  Notifications: undefined;
  NotificationDetail: { notification: Notification };
  Announcement: undefined;
  AnnouncementForm: undefined;
  DeliveryLog: undefined;
};

export const notificationsScreens = (
  <Stack.Group>
    <Stack.Screen name="Notifications" component={NotificationListScreen} />
    <Stack.Screen name="NotificationDetail" component={NotificationDetailScreen} />
    <Stack.Screen name="Announcement" component={AnnouncementListScreen} />
    <Stack.Screen name="AnnouncementForm" component={AnnouncementFormScreen} />
    <Stack.Screen name="DeliveryLog" component={DeliveryLogScreen} />
  </Stack.Group>
);
