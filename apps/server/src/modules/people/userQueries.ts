import { and, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Teacher, UserFilter, UserStatus, UserSummary } from '@netrota/core/api/people';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { foldText } from '@netrota/core/domain/text';
import { collateTurkish } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import { classes, users } from '../../db/schema/people';

export const userStatus = sql<UserStatus>`case
  when ${users.deactivatedAt} is not null then 'deactivated'
  when ${users.activatedAt} is null then 'pending'
  else 'active' end`;

function matchesSearch(search: string): SQL | undefined {
  const words = foldText(search).split(' ');
  return or(
    and(...words.map((word) => sql`strpos(${users.searchName}, ${word}) > 0`)),
    eq(users.studentNumber, search),
  );
}

export function listUsers(
  db: Database,
  institutionId: string,
  { search, role, classId, status, ...page }: UserFilter & PageQuery,
): Promise<Page<UserSummary>> {
  const { id, fullName, isGuidance, email, phone, studentNumber } = users;
  const query = db
    .select({
      id,
      fullName,
      isGuidance,
      email,
      phone,
      studentNumber,
      role: users.role,
      classId: users.classId,
      className: classes.name,
      status: userStatus,
    })
    .from(users)
    .leftJoin(classes, eq(classes.id, users.classId))
    .where(
      and(
        eq(users.institutionId, institutionId),
        status ? eq(userStatus, status) : ne(userStatus, 'deactivated'),
        role && eq(users.role, role),
        classId ? eq(users.classId, classId) : undefined,
        search ? matchesSearch(search) : undefined,
      ),
    )
    .orderBy(collateTurkish(users.fullName), users.id);
  return fetchPage(query, page);
}

export function listTeachers(db: Database, institutionId: string): Promise<Teacher[]> {
  return db
    .select({ id: users.id, fullName: users.fullName, isGuidance: users.isGuidance })
    .from(users)
    .where(
      and(eq(users.institutionId, institutionId), eq(users.role, 'teacher'), isNull(users.deactivatedAt)),
    )
    .orderBy(collateTurkish(users.fullName));
}
