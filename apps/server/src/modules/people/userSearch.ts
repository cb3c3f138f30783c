import { and, eq, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { UserFilter, UserSummary } from '@netrota/core/api/people';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { foldText } from '@netrota/core/domain/text';
import { normalizeStudentNumber } from '@netrota/core/domain/users';
import { collateTurkish } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import { users } from '../../db/schema/people';
import { belongsToClass } from './classQueries';
import { normalizePhone } from './phone';
import { userStatus, userSummaryColumns } from './userQueries';

function containsText(column: SQLWrapper, text: string): SQL {
  return sql`strpos(${column}, ${text}) > 0`;
}

function matchesSearch(search: string): SQL | undefined {
  if (search.includes('@')) return containsText(users.email, search.toLowerCase());
  const words = foldText(search).split(' ').filter(Boolean);
  return or(
    and(...words.map((word) => containsText(users.searchName, word))),
    sql`starts_with(${users.studentNumber}, ${normalizeStudentNumber(search)})`,
    sql`${users.phone} = ${normalizePhone(search)}`,
  );
}

export function searchUsers(
  db: Database,
  institutionId: string,
  { search, role, classId, status, ...page }: UserFilter & PageQuery,
): Promise<Page<UserSummary>> {
  const query = db
    .select(userSummaryColumns)
    .from(users)
    .where(
      and(
        eq(users.institutionId, institutionId),
        status ? eq(userStatus, status) : ne(userStatus, 'deactivated'),
        role && eq(users.role, role),
        classId ? belongsToClass(classId) : undefined,
        search ? matchesSearch(search) : undefined,
      ),
    )
    .orderBy(collateTurkish(users.fullName), users.id);
  return fetchPage(query, page);
}
