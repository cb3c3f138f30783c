import { randomUUID } from 'node:crypto';
import { classes, classTeachers, parentChildren } from '../../src/db/schema/people';
import { createInstitution } from '../../src/modules/institution/createInstitution';
import { insertUser, type NewUserRow } from '../../src/modules/users/insertUsers';
import type { TestServer } from './testServer';

/** Creates an institution with an admin. Each factory returns a signed-in user with request methods. */
export async function createTestInstitution(server: TestServer, settings = {}) {
  const now = server.clock.getCurrentTime();
  const institutionId = await createInstitution(server.db, { name: 'Test Kurs Merkezi', ...settings }, now);

  async function createUser(fields: Omit<NewUserRow, 'institutionId'>) {
    const user = await insertUser(server.db, {
      institutionId,
      email: `${randomUUID()}@example.com`,
      activatedAt: now,
      ...fields,
    });
    return { ...user, ...(await server.signInUser(user.id)) };
  }

  async function createClass(fields: Partial<typeof classes.$inferInsert> = {}) {
    const [row] = await server.db
      .insert(classes)
      .values({ institutionId, name: '8-A', gradeLevel: 8, examTrack: 'LGS', ...fields })
      .returning();
    return row;
  }

  function createStudent(fields: Partial<NewUserRow> = {}) {
    return createUser({ role: 'student', fullName: 'Elif Yılmaz', examTrack: 'LGS', ...fields });
  }

  async function createParent(children: { id: string }[], fields: Partial<NewUserRow> = {}) {
    const parent = await createUser({ role: 'parent', fullName: 'Nur Yılmaz', ...fields });
    for (const child of children) {
      await server.db
        .insert(parentChildren)
        .values({ institutionId, parentId: parent.id, studentId: child.id });
    }
    return parent;
  }

  async function createTeacher(taughtClasses: { id: string }[], fields: Partial<NewUserRow> = {}) {
    const teacher = await createUser({ role: 'teacher', fullName: 'Murat Erdem', ...fields });
    for (const taughtClass of taughtClasses) {
      await server.db
        .insert(classTeachers)
        .values({ institutionId, teacherId: teacher.id, classId: taughtClass.id });
    }
    return teacher;
  }

  const admin = await createUser({ role: 'admin', fullName: 'Hülya Çetin' });
  return { id: institutionId, admin, createUser, createClass, createStudent, createParent, createTeacher };
}

export type TestInstitution = Awaited<ReturnType<typeof createTestInstitution>>;
export type TestUser = TestInstitution['admin'];
