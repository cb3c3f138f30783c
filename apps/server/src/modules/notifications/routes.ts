import type { FastifyInstance } from 'fastify';
import { announcementRoutes } from '@netrota/core/api/announcements';
import { notificationRoutes } from '@netrota/core/api/notifications';
import { registerRoute } from '../../http/registerRoute';
import { registerSocketRoute } from '../../sockets/registerSocketRoute';
import { deleteAnnouncement, listAnnouncements, listAudienceIds, sendAnnouncement } from './announcements';
import { listUnsentDeliveries } from './deliveryQueries';
import {
  findLiveNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './queries';

function registerAnnouncementRoutes(app: FastifyInstance): void {
  registerRoute(app, announcementRoutes.listAnnouncements, (transaction, { query }) =>
    listAnnouncements(transaction, query),
  );

  registerRoute(app, announcementRoutes.countRecipients, async (transaction, { query }) => ({
    recipientCount: (await listAudienceIds(transaction, query)).length,
  }));

  registerRoute(app, announcementRoutes.sendAnnouncement, async (transaction, { body }) => ({
    id: await sendAnnouncement(transaction, body),
  }));

  registerRoute(app, announcementRoutes.deleteAnnouncement, (transaction, { params }) =>
    deleteAnnouncement(transaction, params.announcementId),
  );
}

export function registerNotificationRoutes(app: FastifyInstance): void {
  registerAnnouncementRoutes(app);

  registerRoute(app, notificationRoutes.listNotifications, (transaction, { query }) =>
    listNotifications(transaction, query),
  );

  registerRoute(app, notificationRoutes.markRead, (transaction, { params }) =>
    markNotificationRead(transaction, params.notificationId),
  );

  registerRoute(app, notificationRoutes.markAllRead, markAllNotificationsRead);

  registerRoute(app, notificationRoutes.listUnsentDeliveries, (transaction, { query }) =>
    listUnsentDeliveries(transaction, query),
  );

  registerSocketRoute(app, notificationRoutes.openSocket, ({ runTransaction, sendMessage }) => ({
    async onNotificationCreated(notificationId) {
      const message = await runTransaction((transaction) =>
        findLiveNotification(transaction, notificationId),
      );
      if (message) sendMessage(message);
    },
  }));
}
