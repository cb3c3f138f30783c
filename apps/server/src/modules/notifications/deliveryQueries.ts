import { and, desc, eq, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import type { UnsentDelivery } from '@netrota/core/api/notifications';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type {
  DeliveryChannel,
  DeliveryFailureReason,
  DeliveryStatus,
  UnsentStatus,
} from '@netrota/core/domain/notifications';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { exams } from '../../db/schema/exams';
import { institutions } from '../../db/schema/institutions';
import { notificationDeliveries, notifications } from '../../db/schema/notifications';
import { parentChildren, users } from '../../db/schema/people';
import { selectIsoInstant } from '../../db/selectIsoInstant';
import { channelSettingColumns, type ChannelSettings } from './channelRules';

export const sentChannels = sql<DeliveryChannel[]>`array(
  select channel::text from notification_deliveries
  where notification_id = notifications.id and status = 'sent' order by channel)`;

export interface DeliverableNotification extends ChannelSettings {
  institutionId: string;
  recipientId: string;
  title: string;
  body: string;
  sentChannels: DeliveryChannel[];
}

export interface DeliveryOutcome {
  status: DeliveryStatus;
  failureReason: DeliveryFailureReason | null;
}

/** Finds nothing once the recipient is deactivated or unlinked, or the exam is unpublished. */
export async function findDeliverableNotification(
  db: Database,
  notificationId: string,
): Promise<DeliverableNotification | undefined> {
  const { institutionId, recipientId, studentId, examId, title, body } = notifications;
  const [notification] = await db
    .select({ institutionId, recipientId, title, body, sentChannels, ...channelSettingColumns })
    .from(notifications)
    .innerJoin(users, eq(users.id, recipientId))
    .innerJoin(institutions, eq(institutions.id, institutionId))
    .leftJoin(
      parentChildren,
      and(eq(parentChildren.parentId, recipientId), eq(parentChildren.studentId, studentId)),
    )
    .leftJoin(exams, eq(exams.id, examId))
    .where(
      and(
        eq(notifications.id, notificationId),
        isNull(users.deactivatedAt),
        or(isNull(studentId), eq(studentId, recipientId), isNotNull(parentChildren.parentId)),
        or(isNull(examId), eq(exams.published, true)),
      ),
    );
  return notification;
}

export async function recordDeliveryAttempt(
  db: Database,
  key: { institutionId: string; notificationId: string; channel: DeliveryChannel },
  attempt: DeliveryOutcome & { attemptedAt: Date },
): Promise<void> {
  await db
    .insert(notificationDeliveries)
    .values({ ...key, ...attempt })
    .onConflictDoUpdate({
      target: [notificationDeliveries.notificationId, notificationDeliveries.channel],
      set: { ...attempt, attemptCount: sql`${notificationDeliveries.attemptCount} + 1` },
    });
}

export function listUnsentDeliveries(
  { db, user }: UserTransaction,
  { status, ...pageQuery }: PageQuery & { status?: UnsentStatus },
): Promise<Page<UnsentDelivery>> {
  const { notificationId, channel, failureReason, attemptCount, attemptedAt } = notificationDeliveries;
  const query = db
    .select({
      notificationId,
      channel,
      failureReason,
      attemptCount,
      attemptedAt: selectIsoInstant(attemptedAt),
      title: notifications.title,
      recipientName: users.fullName,
      recipientRole: users.role,
    })
    .from(notificationDeliveries)
    .innerJoin(notifications, eq(notifications.id, notificationId))
    .innerJoin(users, eq(users.id, notifications.recipientId))
    .where(
      and(
        eq(notificationDeliveries.institutionId, user.institutionId),
        status ? eq(notificationDeliveries.status, status) : ne(notificationDeliveries.status, 'sent'),
      ),
    )
    .orderBy(desc(attemptedAt), notificationId, channel);
  return fetchPage(query, pageQuery);
}
