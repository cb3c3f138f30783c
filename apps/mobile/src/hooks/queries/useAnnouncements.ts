import {
  announcementRoutes,
  type Announcement,
  type AnnouncementAudience,
} from '@netrota/core/api/announcements';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { TRANSIENT_QUERY_OPTIONS, useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { usePagedQuery, type PagedQuery } from '../api/usePagedQuery';

export function useAnnouncements(): PagedQuery<Announcement> {
  return usePagedQuery(announcementRoutes.listAnnouncements);
}

export function useRecipientCount(
  audience: AnnouncementAudience,
): ApiQuery<typeof announcementRoutes.countRecipients> {
  return useApiQuery(announcementRoutes.countRecipients, { query: audience }, TRANSIENT_QUERY_OPTIONS);
}

export function useSendAnnouncement(): ApiMutation<typeof announcementRoutes.sendAnnouncement> {
  return useApiMutation(announcementRoutes.sendAnnouncement);
}

export function useDeleteAnnouncement(): ApiMutation<typeof announcementRoutes.deleteAnnouncement> {
  return useApiMutation(announcementRoutes.deleteAnnouncement);
}
