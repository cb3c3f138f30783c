import { isNotNull, not, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { NotificationTarget } from '@netrota/core/api/notificationTarget';
import {
  DELIVERY_CHANNELS,
  DELIVERY_FAILURE_REASONS,
  DELIVERY_STATUSES,
  NOTIFICATION_KINDS,
} from '@netrota/core/domain/notifications';
import { referenceInInstitution } from '../foreignKeys';
import {
  allowCommand,
  isCurrentUser,
  isInstitutionAdmin,
  isPublishedExam,
  isRelatedStudent,
} from '../policies';
import { announcements } from './announcements';
import { users } from './people';
import { referenceResult } from './results';

export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);
export const deliveryChannelEnum = pgEnum('delivery_channel', DELIVERY_CHANNELS);
export const deliveryStatusEnum = pgEnum('delivery_status', DELIVERY_STATUSES);
export const deliveryFailureReasonEnum = pgEnum('delivery_failure_reason', DELIVERY_FAILURE_REASONS);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the notifications that share a `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ name: 'notifications_sequence' }),
    institutionId: uuid().notNull(),
    recipientId: uuid().notNull(),
    /** The student that the notification is about. */
    studentId: uuid(),
    kind: notificationKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>(),
    examId: uuid().generatedAlwaysAs(sql`(target ->> 'examId')::uuid`),
    announcementId: uuid().generatedAlwaysAs(sql`(target ->> 'announcementId')::uuid`),
    deduplicationKey: text(),
    read: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => {
    const { institutionId, recipientId, studentId, examId, announcementId, deduplicationKey } = table;
    const isVisibleToRecipient = sql`(${isCurrentUser(recipientId)}
      and (${studentId} is null or ${isRelatedStudent(studentId)})
      and (${examId} is null or ${isPublishedExam(examId)}))`;
    return [
      unique('notifications_institution_key').on(table.id, institutionId),
      uniqueIndex('notifications_deduplication_key')
        .on(recipientId, deduplicationKey, sql`coalesce(student_id, recipient_id)`)
        .where(isNotNull(deduplicationKey)),
      index('notifications_recipient_index').on(recipientId, table.createdAt, table.sequenceNumber),
      index('notifications_unread_index').on(recipientId).where(not(table.read)),
      index('notifications_student_index').on(studentId, examId),
      index('notifications_announcement_index').on(announcementId).where(isNotNull(announcementId)),
      referenceInInstitution('notifications_recipient_fk', [institutionId, recipientId], users).onDelete(
        'cascade',
      ),
      referenceInInstitution('notifications_student_fk', [institutionId, studentId], users).onDelete(
        'cascade',
      ),
      referenceInInstitution(
        'notifications_announcement_fk',
        [institutionId, announcementId],
        announcements,
      ).onDelete('cascade'),
      referenceResult('notifications_result_fk', table),
      allowCommand('select', sql`${isVisibleToRecipient} or ${isInstitutionAdmin(table)}`),
      allowCommand('update', isVisibleToRecipient),
      allowCommand('delete', isInstitutionAdmin(table)),
    ];
  },
);

/** The latest attempt on each channel that was permitted when the delivery job ran. */
export const notificationDeliveries = pgTable(
  'notification_deliveries',
  {
    institutionId: uuid().notNull(),
    notificationId: uuid().notNull(),
    channel: deliveryChannelEnum().notNull(),
    status: deliveryStatusEnum().notNull(),
    failureReason: deliveryFailureReasonEnum(),
    attemptCount: integer().notNull().default(1),
    attemptedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'notification_deliveries_pk', columns: [table.notificationId, table.channel] }),
    index('notification_deliveries_unsent_index')
      .on(table.institutionId, table.attemptedAt)
      .where(sql`${table.status} <> 'sent'`),
    referenceInInstitution(
      'notification_deliveries_notification_fk',
      [table.institutionId, table.notificationId],
      notifications,
    ).onDelete('cascade'),
    // A scalar subquery runs per row; the planner may turn EXISTS into a scan of every notification.
    allowCommand('select', sql`(select true from notifications where id = ${table.notificationId})`),
  ],
);
