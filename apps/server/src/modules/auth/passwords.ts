import { hash, verify } from '@node-rs/argon2';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/pools';
import { credentials } from '../../db/schema/auth';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';

export async function storePassword(db: Database, userId: string, password: string): Promise<void> {
  const passwordHash = await hash(password);
  await db
    .insert(credentials)
    .values({ userId, passwordHash })
    .onConflictDoUpdate({ target: credentials.userId, set: { passwordHash } });
}

/** Returns the id of the active user who has this `email` and `password`. */
export async function verifyCredentials(db: Database, email: string, password: string): Promise<string> {
  const [account] = await db
    .select({ userId: users.id, passwordHash: credentials.passwordHash })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .where(and(eq(users.email, email), isNull(users.deactivatedAt)));
  if (account && (await verify(account.passwordHash, password))) return account.userId;
  // An unknown address costs one hash too, so the response time does not reveal which addresses exist.
  if (!account) await hash(password);
  throw new ApiError('invalid_credentials', 'email or password is wrong');
}

export async function isCurrentPassword(db: Database, userId: string, password: string): Promise<boolean> {
  const [credential] = await db.select().from(credentials).where(eq(credentials.userId, userId));
  return credential !== undefined && verify(credential.passwordHash, password);
}
