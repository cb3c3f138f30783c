import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Teacher, UserDetail, UserFields, UserStatus, UserSummary } from '@netrota/core/api/people';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { invites } from '../../db/schema/invites';
import { classes, classTeachers, users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';

export const userStatus = sql<UserStatus>`case
  when users.deactivated_at is not null then 'deactivated'
  when users.activated_at is null then 'pending'
  else 'active' end`;

export const userSummaryColumns = {
  ...pick(getTableColumns(users), ['id', 'role', 'fullName', 'isGuidance', 'email', 'phone', 'classId']),
  studentNumber: users.studentNumber,
  status: userStatus,
  className: sql<string | null>`(select name from classes where id = users.class_id)`,
  childNames: sql<string[]>`array(
    select child.full_name from parent_children join users as child on child.id = student_id
    where parent_id = users.id order by ${collateTurkish(sql`child.full_name`)})`,
};

export async function getUser(db: Database, userId: string): Promise<UserSummary & UserFields> {
  const { locale, examTrack, studyField } = users;
  const [user] = await db
    .select({ ...userSummaryColumns, locale, examTrack, studyField })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw new ApiError('not_found', `user ${userId} does not exist`);
  return user;
}

function listLinkedUsers(db: Database, userId: string): Promise<UserSummary[]> {
  const linkedUserIds = sql`(
    select student_id from parent_children where parent_id = ${userId}
    union all select parent_id from parent_children where student_id = ${userId})`;
  return db
    .select(userSummaryColumns)
    .from(users)
    .where(inArray(users.id, linkedUserIds))
    .orderBy(collateTurkish(users.fullName));
}

function listTaughtClasses(db: Database, teacherId: string): Promise<UserDetail['taughtClasses']> {
  return db
    .select({ id: classes.id, name: classes.name })
    .from(classTeachers)
    .innerJoin(classes, eq(classes.id, classTeachers.classId))
    .where(eq(classTeachers.teacherId, teacherId))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name));
}

export async function getUserDetail(db: Database, userId: string): Promise<UserDetail> {
  const user = await getUser(db, userId);
  const [invite] = await db.select().from(invites).where(eq(invites.userId, userId));
  return {
    ...user,
    invite: invite ? { status: invite.status, invitedAt: invite.invitedAt.toISOString() } : null,
    linkedUsers: await listLinkedUsers(db, userId),
    taughtClasses: await listTaughtClasses(db, userId),
  };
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
