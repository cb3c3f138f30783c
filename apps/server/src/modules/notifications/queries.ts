import { and, desc, eq, getTableColumns, not } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { LiveNotification, Notification } from '@netrota/core/api/notifications';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { institutions } from '../../db/schema/institutions';
import { notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/people';
import { selectIsoInstant } from '../../db/selectIsoInstant';
import { ApiError } from '../../http/ApiError';
import { channelSettingColumns, isPushAllowed } from './channelRules';
import { sentChannels } from './deliveryQueries';

export const notificationColumns = {
  ...pick(getTableColumns(notifications), [
    'id',
    'recipientId',
    'studentId',
    'kind',
    'title',
    'body',
    'target',
    'read',
  ]),
  channels: sentChannels,
  createdAt: selectIsoInstant(notifications.createdAt),
};

export const NEWEST_FIRST = [desc(notifications.createdAt), desc(notifications.sequenceNumber)];

export function listNotifications(
  { db, user }: UserTransaction,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = db
    .select(notificationColumns)
    .from(notifications)
    .where(eq(notifications.recipientId, user.id))
    .orderBy(...NEWEST_FIRST);
  return fetchPage(query, pageQuery);
}

export async function markNotificationRead(
  { db }: UserTransaction,
  notificationId: string,
): Promise<Notification> {
  const [notification] = await db
    .update(notifications)
    .set({ read: true })
    .where(eq(notifications.id, notificationId))
    .returning(notificationColumns);
  if (!notification) throw new ApiError('not_found', `notification ${notificationId} does not exist`);
  return notification;
}

export async function markAllNotificationsRead({ db, user }: UserTransaction): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.recipientId, user.id), not(notifications.read)));
}

/** Returns `null` for a notification that was hidden or deleted after its event was published. */
export async function findLiveNotification(
  { db }: UserTransaction,
  notificationId: string,
): Promise<LiveNotification | null> {
  const [row] = await db
    .select({ notification: notificationColumns, settings: channelSettingColumns })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.recipientId))
    .innerJoin(institutions, eq(institutions.id, notifications.institutionId))
    .where(eq(notifications.id, notificationId));
  if (!row) return null;
  return { type: 'notification', notification: row.notification, isPushAllowed: isPushAllowed(row.settings) };
}
