import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { TEST_LOGINS, type TestLoginName } from '../../../../../dev/testLogins';
import type { Database } from '../../../src/db/pools';
import { classes, classTeachers, parentChildren, users } from '../../../src/db/schema/people';
import { createInstitution } from '../../../src/modules/institution/createInstitution';
import { insertUser, type NewUserRow } from '../../../src/modules/users/insertUsers';

export async function getTestLogin(db: Database, loginName: TestLoginName) {
  const [user] = await db.select().from(users).where(eq(users.email, TEST_LOGINS[loginName].email));
  return user;
}

/** Inserts an active user with the test logins' password. Its hash is copied, because hashing is slow. */
export async function insertActiveUser(db: Database, fields: Omit<NewUserRow, 'fullName'>) {
  const user = await insertUser(db, {
    fullName: 'Ece Korkmaz',
    email: `${randomUUID()}@example.com`,
    activatedAt: new Date('2026-09-01'),
    ...fields,
  });
  await db.execute(sql`
    insert into credentials (user_id, password_hash)
    select ${user.id}, password_hash from credentials join users on users.id = user_id
    where email = ${TEST_LOGINS.emptyAdmin.email}`);
  return user;
}

async function createClassUsers(db: Database, institutionId: string) {
  const [{ id: classId }] = await db
    .insert(classes)
    .values({ institutionId, name: '8-Z', gradeLevel: 8, examTrack: 'LGS' })
    .returning();
  const student = await insertActiveUser(db, { institutionId, role: 'student', classId, examTrack: 'LGS' });
  const parent = await insertActiveUser(db, { institutionId, role: 'parent' });
  // A guidance teacher has every privilege of a teacher, so a refusal holds for both.
  const teacher = await insertActiveUser(db, { institutionId, role: 'teacher', isGuidance: true });
  await db.insert(parentChildren).values({ institutionId, parentId: parent.id, studentId: student.id });
  await db.insert(classTeachers).values({ institutionId, classId, teacherId: teacher.id });
  return { student, parent, teacher };
}

/** Returns the user of each signed-in caller, and inserts those that the seed lacks. */
export async function createCallers(db: Database, now: Date) {
  const student = await getTestLogin(db, 'student');
  const { institutionId, classId } = student;
  const foreignInstitutionId = await createInstitution(db, { name: 'Başka Kurs Merkezi' }, now);
  const unrelated = await createClassUsers(db, institutionId);
  const foreign = await createClassUsers(db, foreignInstitutionId);
  return {
    student,
    parent: await getTestLogin(db, 'parent'),
    teacher: await getTestLogin(db, 'teacher'),
    guidanceTeacher: await getTestLogin(db, 'guidanceTeacher'),
    admin: await getTestLogin(db, 'admin'),
    classmate: await insertActiveUser(db, { institutionId, role: 'student', classId, examTrack: 'LGS' }),
    unrelatedStudent: unrelated.student,
    unrelatedParent: unrelated.parent,
    unrelatedTeacher: unrelated.teacher,
    foreignStudent: foreign.student,
    foreignParent: foreign.parent,
    foreignTeacher: foreign.teacher,
    foreignAdmin: await insertActiveUser(db, { institutionId: foreignInstitutionId, role: 'admin' }),
  };
}
