import { subHours } from 'date-fns/subHours';
import { and, eq, lt, sql } from 'drizzle-orm';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { MAX_DELIVERY_ATTEMPTS } from '@netrota/core/domain/notifications';
import { equalsAny } from '../../apps/server/src/db/expressions';
import { notificationDeliveries, notifications } from '../../apps/server/src/db/schema/notifications';
import { users } from '../../apps/server/src/db/schema/people';
import { sendAnnouncement } from '../../apps/server/src/modules/notifications/announcements';
import { deliverNotificationJob } from '../../apps/server/src/modules/notifications/jobs';
import { pickCyclically } from './names';
import { createPastTransaction, seedFamilyNotifications } from './notificationsForFamily';
import type { SeedContext } from './seedContext';

const UNREAD_PERIOD_HOURS = 36;
const UNREAD_ANNOUNCEMENT_COUNT = 14;
const FAILURES = [
  { channel: 'whatsapp', failureReason: 'sender_error' },
  { channel: 'push', failureReason: 'timeout' },
  { channel: 'whatsapp', failureReason: 'timeout' },
] as const;

/** An announcement that most parents have read, and that did not reach a few phones. */
async function seedMeetingAnnouncement(context: SeedContext): Promise<void> {
  const { db, institutionId, today } = context;
  const transaction = createPastTransaction(context, addDaysToDate(today, -2), '14:10');
  const meetingDate = FORMATTERS.tr.formatDate(addDaysToDate(today, 8), 'withWeekday');
  const announcementId = await sendAnnouncement(transaction, {
    role: 'parent',
    title: 'Veli toplantısı',
    body: `Deneme sonuçlarını değerlendireceğimiz veli toplantısı ${meetingDate} günü yapılacaktır.\n\nSaat: 18.30\nYer: Konferans salonu`,
  });
  const copies = await db
    .select({ id: notifications.id })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.recipientId))
    .where(eq(notifications.announcementId, announcementId))
    .orderBy(users.fullName);
  const copyIds = copies.map((copy) => copy.id);

  await db
    .update(notifications)
    .set({ read: true })
    .where(equalsAny(notifications.id, copyIds.slice(UNREAD_ANNOUNCEMENT_COUNT)));
  await db.insert(notificationDeliveries).values(
    FAILURES.map((failure, index) => ({
      ...failure,
      institutionId,
      notificationId: pickCyclically(copyIds, index * 5),
      status: 'failed' as const,
      attemptCount: MAX_DELIVERY_ATTEMPTS,
      attemptedAt: transaction.now,
    })),
  );
}

export async function seedNotifications(context: SeedContext): Promise<void> {
  const { db, institutionId, now, today } = context;
  await seedFamilyNotifications(context);
  await sendAnnouncement(createPastTransaction(context, addDaysToDate(today, -9), '09:45'), {
    title: 'Etüt salonu akşamları açık',
    body: 'Etüt salonumuz artık hafta içi her gün 17.00–21.00 arasında açık. Nöbetçi öğretmenlerimiz soru çözümü için salonda olacak.',
  });
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.institutionId, institutionId),
        lt(notifications.createdAt, subHours(now, UNREAD_PERIOD_HOURS)),
      ),
    );
  await seedMeetingAnnouncement(context);

  // The seeded notifications are history, so the fake senders start with an empty outbox.
  await db.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where task_identifier = ${deliverNotificationJob.name}))`);
}
