import { and, eq, sql } from 'drizzle-orm';
import { FOREIGN_KEY_VIOLATION, mapConstraintErrors } from '../../db/databaseErrors';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { parentChildren } from '../../db/schema/people';

export async function linkChildren(
  { db, user }: UserTransaction,
  parentId: string,
  studentIds: string[],
): Promise<void> {
  const rows = studentIds.map((studentId) => ({ institutionId: user.institutionId, parentId, studentId }));
  await insertRows(db, parentChildren, rows, sql`on conflict do nothing`).catch(
    mapConstraintErrors({ [FOREIGN_KEY_VIOLATION]: 'invalid_parent_link' }),
  );
}

export async function unlinkChild(db: Database, parentId: string, studentId: string): Promise<void> {
  await db
    .delete(parentChildren)
    .where(and(eq(parentChildren.parentId, parentId), eq(parentChildren.studentId, studentId)));
}
