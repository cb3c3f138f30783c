import { TimeoutError, withTimeout } from 'es-toolkit';
import type { DeliveryChannel } from '@netrota/core/domain/notifications';
import type { Dependencies, PushSender, WhatsAppSender } from '../../dependencies';
import type { JobAttempt } from '../../jobs/defineJob';
import { getWhatsAppPhone, isPushAllowed } from './channelRules';
import {
  findDeliverableNotification,
  recordDeliveryAttempt,
  type DeliverableNotification,
  type DeliveryOutcome,
} from './deliveryQueries';

export const SEND_TIMEOUT_MS = 10_000;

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
    const attemptedAt = clock.getCurrentTime();
    await recordDeliveryAttempt(
      pools.ownerDb,
      { institutionId, notificationId, channel },
      { ...outcome, attemptedAt },
    );
    if (outcome.status === 'failed') failedChannels.push(channel);
  }
  // A job whose last attempt throws would stay in the queue's table.
  if (failedChannels.length > 0 && !isLastAttempt) {
    throw new Error(`notification ${notificationId} failed on channels: ${failedChannels.join(', ')}`);
  }
}
