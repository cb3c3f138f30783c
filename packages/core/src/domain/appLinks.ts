export const APP_LINK_PREFIX = 'netrota://';
export const APP_LINK_ACTIONS = ['activate', 'reset-password'] as const;
export type AppLinkAction = (typeof APP_LINK_ACTIONS)[number];

export interface AppLink {
  action: AppLinkAction;
  code: string;
}

// React Native's URL class reads no host from a custom scheme.
const APP_LINK_PATTERN = new RegExp(`^${APP_LINK_PREFIX}([a-z-]+)/?\\?code=([\\w-]+)`);

/** Parses `netrota://<action>?code=<code>`. Returns `null` for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, actionName, code] = APP_LINK_PATTERN.exec(url) ?? [];
  const action = APP_LINK_ACTIONS.find((name) => name === actionName);
  return action && code ? { action, code } : null;
}
