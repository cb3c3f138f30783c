import { eq, sql } from 'drizzle-orm';
import type { DeletionRequest, Requester } from '@netrota/core/api/accountDeletion';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { insertRows } from '../../db/insertRows';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { deletionRequests } from '../../db/schema/deletionRequests';
import { users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';

interface RequestRow {
  request: typeof deletionRequests.$inferSelect;
  requester: Requester | null;
}

const requestColumns = { request: deletionRequests, requester: users };
const isRequester = eq(users.id, deletionRequests.userId);

function convertRequestRow({ request, requester }: RequestRow): DeletionRequest {
  return {
    id: request.id,
    status: request.userId ? 'open' : 'done',
    createdAt: request.createdAt.toISOString(),
    completedAt: request.completedAt?.toISOString() ?? null,
    userId: request.userId,
    user: requester,
  };
}

export async function listDeletionRequests(
  { db, user }: UserTransaction,
  pageQuery: PageQuery,
): Promise<Page<DeletionRequest>> {
  const query = db
    .select(requestColumns)
    .from(deletionRequests)
    .leftJoin(users, isRequester)
    .where(eq(deletionRequests.institutionId, user.institutionId))
    .orderBy(
      sql`${deletionRequests.completedAt} desc nulls first`,
      deletionRequests.createdAt,
      deletionRequests.id,
    );
  const { items, nextCursor } = await fetchPage(query, pageQuery);
  return { items: items.map(convertRequestRow), nextCursor };
}

export async function findOwnDeletionRequest({ db, user }: UserTransaction): Promise<DeletionRequest | null> {
  const [row] = await db
    .select(requestColumns)
    .from(deletionRequests)
    .innerJoin(users, isRequester)
    .where(eq(deletionRequests.userId, user.id));
  return row ? convertRequestRow(row) : null;
}

export async function createDeletionRequest(transaction: UserTransaction): Promise<DeletionRequest> {
  const { db, user, now } = transaction;
  const row = { institutionId: user.institutionId, userId: user.id, createdAt: now };
  await insertRows(db, deletionRequests, [row], sql`on conflict do nothing`);
  const request = await findOwnDeletionRequest(transaction);
  if (!request) throw new ApiError('conflict', 'the deletion request was withdrawn concurrently');
  return request;
}

export async function withdrawDeletionRequest({ db, user }: UserTransaction): Promise<void> {
  await db.delete(deletionRequests).where(eq(deletionRequests.userId, user.id));
}
