import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { CodePurpose } from '@netrota/core/api/invites';
import { foldText } from '@netrota/core/domain/text';
import { accountCodes } from '../../db/schema/auth';
import { ApiError } from '../../http/ApiError';
import { calculateCodeExpiry } from './codeLifetimes';
import { hashSecret, type AuthContext } from './secrets';

export type AccountCodeRow = typeof accountCodes.$inferSelect;

// Omits 0, 1, I, L and O, which are easily misread on paper. Ten characters carry 49 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 5;

function generateCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
}

function hashCode(tokenSecret: string, code: string): string {
  return hashSecret(tokenSecret, foldText(code).replaceAll(' ', ''));
}

/** Returns a random code and the row that stores its hash. */
export function generateAccountCode(
  { tokenSecret, now }: Omit<AuthContext, 'db'>,
  userId: string,
  purpose: CodePurpose,
): { code: string; row: AccountCodeRow } {
  const code = `${generateCodeGroup()}-${generateCodeGroup()}`;
  const expiresAt = calculateCodeExpiry(purpose, now);
  return { code, row: { userId, purpose, codeHash: hashCode(tokenSecret, code), expiresAt } };
}

/** Issues a code, which replaces the user's earlier code of the same purpose. */
export async function issueAccountCode(
  context: AuthContext,
  userId: string,
  purpose: CodePurpose,
): Promise<string> {
  const { code, row } = generateAccountCode(context, userId, purpose);
  await context.db
    .insert(accountCodes)
    .values(row)
    .onConflictDoUpdate({ target: [accountCodes.userId, accountCodes.purpose], set: row });
  return code;
}

/** Deletes the code and returns its user's id. Call it in a transaction, so that a later failure keeps the code. */
export async function consumeAccountCode(
  context: AuthContext,
  code: string,
  purpose: CodePurpose,
): Promise<string> {
  const [row] = await context.db
    .delete(accountCodes)
    .where(
      and(eq(accountCodes.codeHash, hashCode(context.tokenSecret, code)), eq(accountCodes.purpose, purpose)),
    )
    .returning();
  if (!row) throw new ApiError('invalid_code', `the ${purpose} code is unknown or already used`);
  if (row.expiresAt <= context.now) {
    throw new ApiError('code_expired', `the ${purpose} code expired at ${row.expiresAt.toISOString()}`);
  }
  return row.userId;
}
