import type { NotificationSummary } from '@netrota/core/api/notifications';

export function RecentNotifications(props: { summary: NotificationSummary }): null {
  void props;
  return null;
}
