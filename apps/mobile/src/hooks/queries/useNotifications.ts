import { notificationRoutes, type Notification, type UnsentDelivery } from '@netrota/core/api/notifications';
import type { UnsentStatus } from '@netrota/core/domain/notifications';
import { INLINE_ERROR_OPTIONS, useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(notificationRoutes.listNotifications);
}

/** A failure shows no toast: a notification that is opened offline stays unread. */
export function useMarkNotificationRead(): ApiMutation<typeof notificationRoutes.markRead> {
  return useApiMutation(notificationRoutes.markRead, INLINE_ERROR_OPTIONS);
}

export function useMarkAllNotificationsRead(): ApiMutation<typeof notificationRoutes.markAllRead> {
  return useApiMutation(notificationRoutes.markAllRead);
}

export function useUnsentDeliveries(status: UnsentStatus | undefined): PagedQuery<UnsentDelivery> {
  return usePagedQuery(
    notificationRoutes.listUnsentDeliveries,
    { query: { status } },
    TRANSIENT_QUERY_OPTIONS,
  );
}
