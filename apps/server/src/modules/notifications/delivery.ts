import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { TimeoutError, withTimeout } from 'es-toolkit';
import type {
  DeliveryChannel,
  DeliveryFailureReason,
  DeliveryStatus,
} from '@netrota/core/domain/notifications';
import type { Database } from '../../db/pools';
import { exams } from '../../db/schema/exams';
import { institutions } from '../../db/schema/institutions';
import { notificationDeliveries, notifications } from '../../db/schema/notifications';
import { parentChildren, users } from '../../db/schema/people';
import type { Dependencies, PushSender, WhatsAppSender } from '../../dependencies';
import type { JobAttempt } from '../../jobs/defineJob';
import { channelSettingColumns, getWhatsAppPhone, isPushAllowed, type ChannelSettings } from './channelRules';

export const SEND_TIMEOUT_MS = 10_000;

export const sentChannels = sql<DeliveryChannel[]>`array(
  select channel::text from notification_deliveries
  where notification_id = notifications.id and status = 'sent' order by channel)`;

interface DeliverableNotification extends ChannelSettings {
  institutionId: string;
  recipientId: string;
  title: string;
  body: string;
  sentChannels: DeliveryChannel[];
}

interface DeliveryOutcome {
  status: DeliveryStatus;
  failureReason: DeliveryFailureReason | null;
}

/** Finds nothing once the recipient is deactivated or unlinked, or the exam is unpublished. */
async function findDeliverableNotification(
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

/** Recognizes the error of `withTimeout`, and that of a sender's own `AbortSignal.timeout`. */
function isTimeout(error: unknown): boolean {
  return error instanceof TimeoutError || (error instanceof Error && error.name === 'TimeoutError');
}

async function sendMessage(
  sender: PushSender | WhatsAppSender | null,
  address: string,
  { title, body }: DeliverableNotification,
  logger: Dependencies['logger'],
): Promise<DeliveryOutcome> {
  if (!sender) return { status: 'not_configured', failureReason: null };
  try {
    await withTimeout(() => sender.send(address, title, body), SEND_TIMEOUT_MS);
    return { status: 'sent', failureReason: null };
  } catch (error) {
    logger.warn({ err: error }, 'a message sender failed');
    return { status: 'failed', failureReason: isTimeout(error) ? 'timeout' : 'sender_error' };
  }
}

/** Sends on each channel that is permitted now and has not succeeded yet. It throws to request a retry. */
export async function deliverNotification(
  { pools, clock, logger, pushSender, whatsAppSender }: Dependencies,
  { notificationId }: { notificationId: string },
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const notification = await findDeliverableNotification(pools.ownerDb, notificationId);
  if (!notification) return;
  const { institutionId, recipientId } = notification;
  const destinations = [
    { channel: 'push', sender: pushSender, address: isPushAllowed(notification) ? recipientId : null },
    { channel: 'whatsapp', sender: whatsAppSender, address: getWhatsAppPhone(notification) },
  ] as const;

  const failedChannels: DeliveryChannel[] = [];
  for (const { channel, sender, address } of destinations) {
    if (!address || notification.sentChannels.includes(channel)) continue;
    const outcome = await sendMessage(sender, address, notification, logger);
    const fields = { ...outcome, attemptedAt: clock.getCurrentTime() };
    await pools.ownerDb
      .insert(notificationDeliveries)
      .values({ institutionId, notificationId, channel, ...fields })
      .onConflictDoUpdate({
        target: [notificationDeliveries.notificationId, notificationDeliveries.channel],
        set: { ...fields, attemptCount: sql`${notificationDeliveries.attemptCount} + 1` },
      });
    if (outcome.status === 'failed') failedChannels.push(channel);
  }
  // A job whose last attempt throws would stay in the queue's table.
  if (failedChannels.length > 0 && !isLastAttempt) {
    throw new Error(`notification ${notificationId} failed on channels: ${failedChannels.join(', ')}`);
  }
}
