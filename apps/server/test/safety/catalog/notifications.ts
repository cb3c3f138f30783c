import { announcementRoutes } from '@netrota/core/api/announcements';
import { notificationRoutes } from '@netrota/core/api/notifications';
import { ADMINS, SIGNED_IN_USERS } from '../support/callers';
import { defineExample, defineSocketExample } from '../support/example';

const ANNOUNCEMENT = { title: 'Veli toplantısı', body: 'Cumartesi 10.00', role: 'teacher' };

export const notificationExamples = [
  defineExample(notificationRoutes.listNotifications, SIGNED_IN_USERS),
  defineExample(notificationRoutes.markRead, ['student']),
  defineExample(notificationRoutes.markAllRead, SIGNED_IN_USERS),
  defineExample(notificationRoutes.listUnsentDeliveries, ADMINS),
  defineSocketExample(notificationRoutes.openSocket, SIGNED_IN_USERS),

  defineExample(announcementRoutes.listAnnouncements, ADMINS),
  defineExample(announcementRoutes.countRecipients, ADMINS),
  defineExample(announcementRoutes.sendAnnouncement, ['admin'], ({ keys }) => ({
    body: { ...ANNOUNCEMENT, classId: keys.classId },
  })),
  defineExample(announcementRoutes.deleteAnnouncement, ['admin'], async ({ createResource }) => ({
    params: { announcementId: await createResource('admin', '/announcements', ANNOUNCEMENT) },
  })),
];
