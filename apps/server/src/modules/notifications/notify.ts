import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { NotificationTarget } from '@netrota/core/api/notificationTarget';
import type { Locale } from '@netrota/core/domain/curriculum';
import type { NotificationKind } from '@netrota/core/domain/notifications';
import type { UserRole } from '@netrota/core/domain/users';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { enqueueJobs } from '../../jobs/defineJob';
import { deliverNotificationJob } from './jobs';

/** A user's transaction, or in a job a transaction on the owner pool with the clock's time. */
type NotificationContext = Pick<UserTransaction, 'db' | 'now'>;

export interface NotificationText {
  title: string;
  body: string;
}

export interface Recipient {
  id: string;
  role: UserRole;
  locale: Locale;
}

export interface StudentRecipient extends Recipient {
  studentId: string;
  /** The student's full name. A text for a parent names the child. */
  studentName: string;
}

interface NotificationOptions {
  kind: NotificationKind;
  target?: NotificationTarget;
  /** A recipient gets one notification per key and student. The key must not hold a user's id. */
  deduplicationKey?: string;
}

interface StudentNotification extends NotificationOptions {
  studentIds: string[];
  audience: ('student' | 'parent')[];
  createText: (recipient: StudentRecipient) => NotificationText;
}

interface UserNotification extends NotificationOptions {
  userIds: string[];
  createText: (recipient: Recipient) => NotificationText;
}

interface Message extends NotificationText {
  recipientId: string;
  studentId?: string;
}

async function listRecipients(db: Database, userIds: string[]): Promise<StudentRecipient[]> {
  const { rows } = await db.execute<StudentRecipient & Record<string, unknown>>(sql`
    select id, role, locale, subject_id as "studentId", subject_name as "studentName"
    from app.list_notification_recipients(${sql.param(userIds)})`);
  return rows;
}

async function createNotifications(
  { db, now }: NotificationContext,
  { kind, target, deduplicationKey }: NotificationOptions,
  messages: Message[],
): Promise<void> {
  if (messages.length === 0) return;
  const { rows } = await db.execute<{ notificationId: string }>(sql`
    select app.create_notifications(
      ${kind}, ${target ?? null}, ${deduplicationKey ?? null}, ${now}, ${JSON.stringify(messages)}
    ) as "notificationId"`);
  await enqueueJobs(db, deliverNotificationJob, rows);
}

/**
 * Notifies students, their parents or both, in three statements for any number of students.
 * Deactivated users are skipped. Live events, push and WhatsApp follow when the transaction commits.
 */
export async function notifyAboutStudents(
  context: NotificationContext,
  { studentIds, audience, createText, ...options }: StudentNotification,
): Promise<void> {
  const recipients = await listRecipients(context.db, studentIds);
  const messages = recipients
    .filter((recipient) => audience.some((role) => role === recipient.role))
    .map((recipient) => ({
      recipientId: recipient.id,
      studentId: recipient.studentId,
      ...createText(recipient),
    }));
  await createNotifications(context, options, messages);
}

/** Like `notifyAboutStudents`, for given users. The text must name no person, because it would outlive them. */
export async function notifyUsers(
  context: NotificationContext,
  { userIds, createText, ...options }: UserNotification,
): Promise<void> {
  const recipients = await listRecipients(context.db, userIds);
  const requestedIds = new Set(userIds);
  const messages = uniqBy(recipients, (recipient) => recipient.id)
    .filter((recipient) => requestedIds.has(recipient.id))
    .map((recipient) => ({ recipientId: recipient.id, ...createText(recipient) }));
  await createNotifications(context, options, messages);
}
