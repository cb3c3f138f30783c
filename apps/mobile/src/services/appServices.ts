import { createApiClient, type ApiClient } from './apiClient';
import type { PlatformServices } from './platformServices';
import { createSessionManager, type SessionManager } from './session';

export interface AppServices extends PlatformServices {
  session: SessionManager;
  api: ApiClient;
}

export function createAppServices(platformServices: PlatformServices): AppServices {
  const session = createSessionManager(platformServices);
  return { ...platformServices, session, api: createApiClient(platformServices.httpClient, session) };
}
