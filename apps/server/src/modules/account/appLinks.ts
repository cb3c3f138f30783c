import { accountRoutes } from '@netrota/core/api/account';
import type { AppLinkAction } from '@netrota/core/domain/appLinks';

/**
 * A web link to the page that opens the app, because mail apps do not open a custom scheme.
 * `code` is in the fragment, which a browser never sends, so it reaches no access log.
 */
export function createAppLink(publicUrl: string, action: AppLinkAction, code: string): string {
  const path = accountRoutes.getAppLinkPage.path.replace(':action', action);
  return `${publicUrl.replace(/\/$/, '')}${path}#code=${code}`;
}
