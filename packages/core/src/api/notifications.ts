import { z } from 'zod';
import {
  DELIVERY_CHANNELS,
  DELIVERY_FAILURE_REASONS,
  NOTIFICATION_KINDS,
  UNSENT_STATUSES,
} from '../domain/notifications';
import { USER_ROLES } from '../domain/users';
import { notificationTargetSchema } from './notificationTarget';
import { defineRoute } from './route';
import { createPageSchema, idSchema, pageQuerySchema } from './schemas';

export const notificationErrorStatuses = { no_recipients: 409 } as const;

const notificationSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  studentId: z.string().nullable().describe('The student that the notification is about'),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema.nullable(),
  read: z.boolean(),
  channels: z.array(z.enum(DELIVERY_CHANNELS)).describe('Where it was sent, besides the in-app list'),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationSummarySchema = z.object({
  unreadCount: z.number(),
  recent: z.array(notificationSchema).describe("A parent's newest notifications; empty for other roles"),
});
export type NotificationSummary = z.output<typeof notificationSummarySchema>;

const liveNotificationSchema = z.object({
  type: z.literal('notification'),
  notification: notificationSchema,
  isPushAllowed: z.boolean(),
});
export type LiveNotification = z.output<typeof liveNotificationSchema>;

const unsentDeliverySchema = z.object({
  notificationId: z.string(),
  title: z.string(),
  recipientName: z.string(),
  recipientRole: z.enum(USER_ROLES),
  channel: z.enum(DELIVERY_CHANNELS),
  failureReason: z
    .enum(DELIVERY_FAILURE_REASONS)
    .nullable()
    .describe('`null` if the channel is not configured'),
  attemptCount: z.number(),
  attemptedAt: z.string(),
});
export type UnsentDelivery = z.output<typeof unsentDeliverySchema>;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    access: USER_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/:notificationId/read',
    summary: 'Mark a notification as read',
    access: USER_ROLES,
    params: z.object({ notificationId: idSchema }),
    response: notificationSchema,
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark all of the user's notifications as read",
    access: USER_ROLES,
  }),
  openSocket: defineRoute({
    method: 'GET',
    path: '/notifications/live',
    summary: 'Open a WebSocket that delivers each new notification',
    access: USER_ROLES,
    response: liveNotificationSchema,
  }),
  listUnsentDeliveries: defineRoute({
    method: 'GET',
    path: '/notification-deliveries',
    summary: 'List the push and WhatsApp messages that were not sent, newest first',
    access: ['admin'],
    query: pageQuerySchema.extend({ status: z.enum(UNSENT_STATUSES).optional() }),
    response: createPageSchema(unsentDeliverySchema),
  }),
};
