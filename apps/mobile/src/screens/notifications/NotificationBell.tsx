import type { NotificationSummary } from '@netrota/core/api/notifications';

export function NotificationBell(props: { summary?: NotificationSummary }): null {
  void props;
  return null;
}
