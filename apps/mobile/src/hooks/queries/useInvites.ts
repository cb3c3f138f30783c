import { inviteRoutes } from '@netrota/core/api/invites';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

export function useInviteSummary(): ApiQuery<typeof inviteRoutes.getInviteSummary> {
  return useApiQuery(inviteRoutes.getInviteSummary);
}

/** It is fetched once: a shared code would reorder the list while the admin steps through it. */
export function useRecipientsWithoutEmail(): ApiQuery<typeof inviteRoutes.listRecipientsWithoutEmail> {
  return useApiQuery(inviteRoutes.listRecipientsWithoutEmail, {}, { staleTime: 'static', gcTime: 0 });
}

export function useMailAllInvites(): ApiMutation<typeof inviteRoutes.mailAllInvites> {
  return useApiMutation(inviteRoutes.mailAllInvites);
}

export function useMailInvite(): ApiMutation<typeof inviteRoutes.mailInvite> {
  return useApiMutation(inviteRoutes.mailInvite);
}

export function useIssueCode(): ApiMutation<typeof inviteRoutes.issueCode> {
  return useApiMutation(inviteRoutes.issueCode);
}
