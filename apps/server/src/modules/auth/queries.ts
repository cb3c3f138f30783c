import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Profile, StudentProfile } from '@netrota/core/api/auth';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { institutions } from '../../db/schema/institutions';
import { classes, parentChildren, users } from '../../db/schema/people';
import { ApiError } from '../../http/ApiError';

const userColumns = { ...getTableColumns(users), className: classes.name };

function listChildren(db: Database, parentId: string): Promise<StudentProfile[]> {
  return db
    .select(userColumns)
    .from(parentChildren)
    .innerJoin(users, eq(users.id, parentChildren.studentId))
    .leftJoin(classes, eq(classes.id, users.classId))
    .where(and(eq(parentChildren.parentId, parentId), isNull(users.deactivatedAt)))
    .orderBy(collateTurkish(users.fullName));
}

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  const [user] = await db
    .select({ ...userColumns, institutionName: institutions.name })
    .from(users)
    .innerJoin(institutions, eq(institutions.id, users.institutionId))
    .leftJoin(classes, eq(classes.id, users.classId))
    .where(eq(users.id, userId));
  if (!user) throw new ApiError('not_found', `user ${userId} does not exist`);
  const children = user.role === 'parent' ? await listChildren(db, userId) : [];
  return { ...user, children, childIds: children.map((child) => child.id) };
}
