import { randomUUID } from 'node:crypto';
import { foldText } from '@netrota/core/domain/text';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import { users } from '../../db/schema/people';

export type UserRow = Omit<typeof users.$inferSelect, 'createdAt' | 'deactivatedAt' | 'notificationsEnabled'>;
export type NewUserRow = Pick<UserRow, 'institutionId' | 'role' | 'fullName'> &
  Partial<Omit<UserRow, 'searchName'>>;

/** Completes `user` with an id, the search name and the defaults. */
export function createUserRow(user: NewUserRow): UserRow {
  return {
    id: user.id ?? randomUUID(),
    institutionId: user.institutionId,
    role: user.role,
    isGuidance: user.isGuidance ?? false,
    fullName: user.fullName,
    searchName: foldText(user.fullName),
    email: user.email ?? null,
    phone: user.phone ?? null,
    classId: user.classId ?? null,
    studentNumber: user.studentNumber ?? null,
    examTrack: user.examTrack ?? null,
    studyField: user.studyField ?? null,
    locale: user.locale ?? 'tr',
    activatedAt: user.activatedAt ?? null,
  };
}

export async function insertUser(db: Database, user: NewUserRow): Promise<UserRow> {
  const row = createUserRow(user);
  await insertRows(db, users, [row]);
  return row;
}
