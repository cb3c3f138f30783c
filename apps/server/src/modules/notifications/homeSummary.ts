import { and, count, eq, not, sql } from 'drizzle-orm';
import type { NotificationSummary } from '@netrota/core/api/notifications';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import type { UserTransaction } from '../../db/runUserTransaction';
import { notifications } from '../../db/schema/notifications';
import { NEWEST_FIRST, notificationColumns } from './queries';

const RECENT_NOTIFICATION_COUNT = 10;

const isRecipient = eq(notifications.recipientId, sql.placeholder('userId'));

const getUnreadCountQuery = definePreparedQuery((db) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(isRecipient, not(notifications.read)))
    .prepare('count_unread_notifications'),
);

const getRecentQuery = definePreparedQuery((db) =>
  db
    .select(notificationColumns)
    .from(notifications)
    .where(isRecipient)
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_NOTIFICATION_COUNT)
    .prepare('list_recent_notifications'),
);

export async function getNotificationSummary({ db, user }: UserTransaction): Promise<NotificationSummary> {
  const [counts] = await getUnreadCountQuery(db).execute({ userId: user.id });
  return {
    unreadCount: counts?.unreadCount ?? 0,
    recent: user.role === 'parent' ? await getRecentQuery(db).execute({ userId: user.id }) : [],
  };
}
