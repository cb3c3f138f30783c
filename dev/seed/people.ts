import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { STUDY_FIELDS } from '@netrota/core/domain/curriculum';
import { getDefaultExamTrack, GRADUATE_GRADE_LEVEL } from '@netrota/core/domain/users';
import { insertRows } from '../../apps/server/src/db/insertRows';
import type { Database } from '../../apps/server/src/db/pools';
import { classes, classTeachers, parentChildren, users } from '../../apps/server/src/db/schema/people';
import { storePassword } from '../../apps/server/src/modules/auth/passwords';
import {
  createUserRow,
  insertUser,
  type NewUserRow,
  type UserRow,
} from '../../apps/server/src/modules/users/insertUsers';
import expectedJson from '../samples/expected.json' with { type: 'json' };
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../testLogins';
import { createParentName, createStudentName, pickCyclically } from './names';
import type { SeededPeople } from './seedContext';

type ClassRow = typeof classes.$inferSelect;

const CLASS_SIZE = 20;
const GRADE_LEVELS_BY_CLASS_NAME = { '8-A': 8, '8-B': 8, '12-A': 12, 'Mezun-A': GRADUATE_GRADE_LEVEL };
const LOGIN_EMAILS_BY_STUDENT_NUMBER: Record<string, string> = {
  '164': TEST_LOGINS.student.email,
  '638': TEST_LOGINS.yksStudent.email,
};

/** The students of the files in `dev/samples`. */
const SAMPLE_STUDENTS = z
  .array(
    z.object({
      studentNumber: z.string(),
      fullName: z.string(),
      className: z.string(),
      studyField: z.enum(STUDY_FIELDS).nullable(),
    }),
  )
  .parse(expectedJson.students);

export async function createLogin(
  db: Database,
  loginName: TestLoginName,
  user: NewUserRow,
): Promise<UserRow> {
  const row = await insertUser(db, { ...user, email: TEST_LOGINS[loginName].email });
  await storePassword(db, row.id, TEST_PASSWORD);
  return row;
}

function createClassStudents(
  { id: classId, institutionId, name, examTrack }: ClassRow,
  classIndex: number,
  now: Date,
): UserRow[] {
  const sampleStudents = SAMPLE_STUDENTS.filter((student) => student.className === name);
  return Array.from({ length: CLASS_SIZE }, (_, indexInClass) => {
    const studentIndex = classIndex * CLASS_SIZE + indexInClass;
    const identity = sampleStudents[indexInClass] ?? {
      studentNumber: String(1001 + studentIndex),
      fullName: createStudentName(studentIndex),
      studyField: examTrack === 'YKS' ? pickCyclically(STUDY_FIELDS, studentIndex) : null,
    };
    return createUserRow({
      ...identity,
      institutionId,
      classId,
      examTrack,
      role: 'student',
      email:
        LOGIN_EMAILS_BY_STUDENT_NUMBER[identity.studentNumber] ??
        `ogrenci.${identity.studentNumber}@example.com`,
      activatedAt: indexInClass < CLASS_SIZE - 2 ? now : null,
    });
  });
}

async function enableStudentLogin(
  db: Database,
  students: UserRow[],
  loginName: TestLoginName,
): Promise<UserRow> {
  const student = students.find(({ email }) => email === TEST_LOGINS[loginName].email);
  if (!student) throw new Error(`no seeded student has the email of the test login "${loginName}"`);
  await storePassword(db, student.id, TEST_PASSWORD);
  return student;
}

async function linkChild(db: Database, parent: UserRow, child: UserRow): Promise<void> {
  await db
    .insert(parentChildren)
    .values({ institutionId: parent.institutionId, parentId: parent.id, studentId: child.id });
}

async function seedParents(db: Database, students: UserRow[], now: Date): Promise<void> {
  for (const [index, student] of students.entries()) {
    const parent = await insertUser(db, {
      institutionId: student.institutionId,
      role: 'parent',
      fullName: createParentName(index, student.fullName),
      // Every second parent who has not activated has only a phone number.
      email: index % 14 === 7 ? null : `veli${student.studentNumber}@example.com`,
      phone: index % 4 === 0 ? null : `+90500100${String(index).padStart(4, '0')}`,
      activatedAt: index % 7 === 0 ? null : now,
    });
    await linkChild(db, parent, student);
  }
}

export async function seedPeople(db: Database, institutionId: string, now: Date): Promise<SeededPeople> {
  const activeUser = { institutionId, activatedAt: now };
  const classRows = Object.entries(GRADE_LEVELS_BY_CLASS_NAME).map(([name, gradeLevel]) => ({
    id: randomUUID(),
    institutionId,
    name,
    gradeLevel,
    examTrack: getDefaultExamTrack(gradeLevel),
  }));
  const seededClasses = classRows.map((row, index) => ({
    ...row,
    students: createClassStudents(row, index, now),
  }));
  const students = seededClasses.flatMap((seededClass) => seededClass.students);
  await insertRows(db, classes, classRows);
  await insertRows(db, users, students);

  const logins = {
    student: await enableStudentLogin(db, students, 'student'),
    yksStudent: await enableStudentLogin(db, students, 'yksStudent'),
    parent: await createLogin(db, 'parent', {
      ...activeUser,
      role: 'parent',
      fullName: 'Nur İnce',
      phone: '+905000000000',
    }),
    teacher: await createLogin(db, 'teacher', { ...activeUser, role: 'teacher', fullName: 'Murat Erdem' }),
    guidanceTeacher: await createLogin(db, 'guidanceTeacher', {
      ...activeUser,
      role: 'teacher',
      fullName: 'Selin Aydın',
      isGuidance: true,
    }),
    admin: await createLogin(db, 'admin', { ...activeUser, role: 'admin', fullName: 'Hülya Çetin' }),
  };
  const loginChildren = [logins.student, logins.yksStudent];
  for (const child of loginChildren) await linkChild(db, logins.parent, child);
  await seedParents(
    db,
    students.filter((student) => !loginChildren.includes(student)),
    now,
  );

  const createTeacher = (fullName: string, email: string): Promise<UserRow> =>
    insertUser(db, { ...activeUser, role: 'teacher', fullName, email });
  const teachers = {
    math: logins.teacher,
    turkish: await createTeacher('Gamze Işıklı', 'gamze@example.com'),
    science: await createTeacher('İlhan Özdemir', 'ilhan@example.com'),
    history: await createTeacher('Şebnem Tunç', 'sebnem@example.com'),
  };
  // The math teacher does not teach the graduates, so the test login shows a teacher's limited scope.
  const assignments = [...Object.values(teachers), logins.guidanceTeacher].flatMap((teacher) =>
    classRows
      .filter((row) => teacher !== teachers.math || row.gradeLevel !== GRADUATE_GRADE_LEVEL)
      .map((row) => ({ institutionId, classId: row.id, teacherId: teacher.id })),
  );
  await insertRows(db, classTeachers, assignments);
  return { logins, teachers, classes: seededClasses };
}
