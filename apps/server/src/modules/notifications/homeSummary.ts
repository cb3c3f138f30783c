import type { NotificationSummary } from '@netrota/core/api/notifications';

export function getNotificationSummary(...args: unknown[]): Promise<NotificationSummary> {
  void args;
  return Promise.resolve({});
}
