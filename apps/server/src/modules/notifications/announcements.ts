import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import type { Announcement, AnnouncementAudience, NewAnnouncement } from '@netrota/core/api/announcements';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { announcements } from '../../db/schema/announcements';
import { notifications } from '../../db/schema/notifications';
import { users } from '../../db/schema/people';
import { selectIsoInstant } from '../../db/selectIsoInstant';
import { ApiError } from '../../http/ApiError';
import { belongsToClass, getVisibleClass } from '../people/classQueries';
import { notifyUsers } from './notify';

/** The active users in `audience`, without the sender. */
export async function listAudienceIds(
  { db, user }: UserTransaction,
  { role, classId }: AnnouncementAudience,
): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.institutionId, user.institutionId),
        ne(users.id, user.id),
        isNull(users.deactivatedAt),
        role ? eq(users.role, role) : undefined,
        classId ? belongsToClass(classId) : undefined,
      ),
    );
  return rows.map((row) => row.id);
}

/** Returns the announcement's id. An `id` that exists already is a retry, and sends nothing. */
export async function sendAnnouncement(
  transaction: UserTransaction,
  { id = randomUUID(), title, body, role, classId }: NewAnnouncement,
): Promise<string> {
  const { db, user, now } = transaction;
  const className = classId ? (await getVisibleClass(db, classId)).name : null;
  const [announcement] = await db
    .insert(announcements)
    .values({ id, institutionId: user.institutionId, title, body, role, className, createdAt: now })
    .onConflictDoNothing()
    .returning({ id: announcements.id });
  if (!announcement) return id;

  const userIds = await listAudienceIds(transaction, { role, classId });
  if (userIds.length === 0)
    throw new ApiError('no_recipients', `no active user has role ${role} and classId ${classId}`);
  await notifyUsers(transaction, {
    kind: 'general',
    userIds,
    target: { type: 'announcement', announcementId: id },
    createText: () => ({ title, body }),
  });
  return id;
}

export function listAnnouncements(
  { db, user }: UserTransaction,
  pageQuery: PageQuery,
): Promise<Page<Announcement>> {
  const { id, title, body, role, className, createdAt } = announcements;
  const isCopy = eq(notifications.announcementId, id);
  const query = db
    .select({
      id,
      title,
      body,
      role,
      className,
      createdAt: selectIsoInstant(createdAt),
      recipientCount: db.$count(notifications, isCopy),
      readCount: db.$count(notifications, and(isCopy, notifications.read)),
    })
    .from(announcements)
    .where(eq(announcements.institutionId, user.institutionId))
    .orderBy(desc(createdAt), id);
  return fetchPage(query, pageQuery);
}

export async function deleteAnnouncement({ db }: UserTransaction, announcementId: string): Promise<void> {
  const { rowCount } = await db.delete(announcements).where(eq(announcements.id, announcementId));
  if (!rowCount) throw new ApiError('not_found', `announcement ${announcementId} does not exist`);
}
