import { getTurkeyDate } from '@netrota/core/domain/dates';
import type { Database } from '../../../src/db/pools';
import type { NewUserRow } from '../../../src/modules/users/insertUsers';
import type { CallerName } from './callers';
import { createCallers, insertActiveUser } from './createCallers';
import { getSeedKeys } from './seedKeys';
import { sendHttpRequest } from './sendRequest';

/** A listening server whose database holds the development seed. */
interface SeededApi {
  url: string;
  db: Database;
  createAccessToken: (userId: string) => Promise<string>;
}

/** Signs in every caller, and returns what the examples need to build their requests. */
export async function createExampleContext({ url, db, createAccessToken }: SeededApi, now: Date) {
  const keys = await getSeedKeys(db);
  const users = await createCallers(db, now);
  const accessTokens: Partial<Record<CallerName, string>> = {};
  for (const [callerName, user] of Object.entries(users)) {
    accessTokens[callerName] = await createAccessToken(user.id);
  }

  /** Sends a request that an example depends on, and returns its body. It throws unless the status is 200. */
  async function sendSetupRequest(callerName: CallerName, method: string, path: string, body?: object) {
    const { status, text } = await sendHttpRequest(method, url + path, accessTokens[callerName], body);
    if (status !== 200) throw new Error(`setup request ${method} ${path} answered ${status}: ${text}`);
    return JSON.parse(text);
  }

  async function createResource(callerName: CallerName, path: string, body: object): Promise<string> {
    return (await sendSetupRequest(callerName, 'POST', path, body)).id;
  }

  function createUser(fields: Partial<NewUserRow> = {}) {
    return insertActiveUser(db, { institutionId: keys.institutionId, role: 'parent', ...fields });
  }

  const today = getTurkeyDate(now);
  return { url, db, now, today, keys, users, accessTokens, sendSetupRequest, createResource, createUser };
}

export type ExampleContext = Awaited<ReturnType<typeof createExampleContext>>;
