import type pg from 'pg';
import type { Locale } from '@netrota/core/domain/curriculum';
import type { UserRole } from '@netrota/core/domain/users';
import { ApiError } from '../http/ApiError';
import { createDatabase, type Database } from './pools';

export interface SessionUser {
  id: string;
  sessionId: string;
  institutionId: string;
  role: UserRole;
  isGuidance: boolean;
  locale: Locale;
}

export interface UserTransaction {
  db: Database;
  user: SessionUser;
  /** The request's time. Policies read the same value from `app.get_request_time()`. */
  now: Date;
}

const SET_CLAIMS_STATEMENT = {
  name: 'set_claims',
  text: `
    select json_build_object('id', id, 'sessionId', $1::uuid, 'institutionId', institution_id,
        'role', role, 'isGuidance', is_guidance, 'locale', locale) as "user",
      set_config('role', 'app_user', true),
      set_config('app.user_id', id::text, true),
      set_config('app.institution_id', institution_id::text, true),
      set_config('app.user_role', role, true),
      set_config('app.request_time', $2, true)
    from app.get_session_user($1)`,
};

// One Database per connection, so that definePreparedQuery builds each statement once per connection.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

function getDatabase(client: pg.PoolClient): Database {
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  return db;
}

export interface SessionClaims {
  sessionId: string;
  now: Date;
}

/** The claims are read from the database, so a sign-out, deactivation or role change applies to the next call. */
async function beginAsUser(client: pg.PoolClient, { sessionId, now }: SessionClaims): Promise<SessionUser> {
  // The pool pipelines queries, so these two share one round trip.
  const [, claims] = await Promise.all([
    client.query('begin'),
    client.query<{ user: SessionUser }>({ ...SET_CLAIMS_STATEMENT, values: [sessionId, now.toISOString()] }),
  ]);
  const user = claims.rows[0]?.user;
  if (!user) throw new ApiError('unauthenticated', 'the session has ended');
  return user;
}

/** Runs `operation` in a transaction under the row-level security of the session's user. */
export async function runUserTransaction<Result>(
  requestPool: pg.Pool,
  claims: SessionClaims,
  operation: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await requestPool.connect();
  try {
    const user = await beginAsUser(client, claims);
    const result = await operation({ db: getDatabase(client), user, now: claims.now });
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // release(true) destroys a connection whose transaction state is unknown.
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/**
 * Like `runUserTransaction`, in one round trip. `sendQueries` must execute all of its prepared queries
 * before its first `await`: a later one would follow the commit, and be denied.
 */
export async function runPipelinedUserRead<Result>(
  requestPool: pg.Pool,
  claims: SessionClaims,
  sendQueries: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await requestPool.connect();
  const socket = client.connection.stream;
  socket.cork();
  const steps = [
    beginAsUser(client, claims),
    sendQueries(getDatabase(client)),
    client.query('commit'),
  ] as const;
  socket.uncork();
  const [begin, read, commit] = await Promise.allSettled(steps);
  client.release(commit.status === 'rejected');
  if (begin.status === 'rejected') throw begin.reason;
  if (read.status === 'rejected') throw read.reason;
  return read.value;
}
