import { min } from 'date-fns/min';
import { and, desc, eq, gte, ne } from 'drizzle-orm';
import { EXAM_TYPES } from '@netrota/core/domain/curriculum';
import { createTurkeyInstant, getWeekStart } from '@netrota/core/domain/dates';
import type { UserTransaction } from '../../apps/server/src/db/runUserTransaction';
import { attendanceBatches, attendanceEntries } from '../../apps/server/src/db/schema/attendance';
import { exams } from '../../apps/server/src/db/schema/exams';
import { homework } from '../../apps/server/src/db/schema/homework';
import { lessons } from '../../apps/server/src/db/schema/lessons';
import { users } from '../../apps/server/src/db/schema/people';
import { getExam } from '../../apps/server/src/modules/exams/queries';
import { notifyAboutResults } from '../../apps/server/src/modules/notifications/examNotifications';
import { notifyAboutStudents } from '../../apps/server/src/modules/notifications/notify';
import { notifyProgramsSaved } from '../../apps/server/src/modules/program/notification';
import { notifyAbsences } from '../../apps/server/src/modules/school/attendanceNotifications';
import { createHomeworkText } from '../../apps/server/src/modules/school/notificationTexts';
import type { SeedContext } from './seedContext';

/** The admin's transaction at `date` and `time` in Turkey, or now if that is still to come. */
export function createPastTransaction(
  { db, logins, now }: SeedContext,
  date: string,
  time: string,
): UserTransaction {
  return { db, user: { ...logins.admin, sessionId: '' }, now: min([now, createTurkeyInstant(date, time)]) };
}

async function notifyLatestResults(context: SeedContext, studentIds: string[]): Promise<void> {
  const { db, institutionId } = context;
  const latestExams = await db
    .select({ id: exams.id })
    .from(exams)
    .where(and(eq(exams.institutionId, institutionId), exams.published))
    .orderBy(desc(exams.date))
    .limit(EXAM_TYPES.length);
  for (const { id } of latestExams) {
    const exam = await getExam(db, id);
    await notifyAboutResults(
      createPastTransaction(context, exam.date, '19:20'),
      exam,
      'published',
      studentIds,
    );
  }
}

async function notifyLatestAbsence(context: SeedContext, studentId: string): Promise<void> {
  const [lesson] = await context.db
    .select({ id: lessons.id, date: lessons.date })
    .from(attendanceEntries)
    .innerJoin(attendanceBatches, eq(attendanceBatches.lessonId, attendanceEntries.lessonId))
    .innerJoin(lessons, eq(lessons.id, attendanceEntries.lessonId))
    .where(
      and(
        eq(attendanceEntries.studentId, studentId),
        ne(attendanceEntries.mark, 'present'),
        ne(attendanceEntries.mark, 'excused'),
        eq(attendanceBatches.status, 'approved'),
      ),
    )
    .orderBy(desc(lessons.date))
    .limit(1);
  if (lesson) await notifyAbsences(createPastTransaction(context, lesson.date, '20:05'), [lesson.id]);
}

async function notifyLatestHomework(context: SeedContext, studentId: string): Promise<void> {
  const [row] = await context.db
    .select({ homework, date: lessons.date, subjectId: lessons.subjectId })
    .from(homework)
    .innerJoin(lessons, eq(lessons.id, homework.lessonId))
    .innerJoin(users, eq(users.classId, homework.classId))
    .where(and(eq(users.id, studentId), gte(homework.dueDate, context.today)))
    .orderBy(desc(lessons.date), desc(lessons.hour))
    .limit(1);
  if (!row) return;
  await notifyAboutStudents(createPastTransaction(context, row.date, '19:40'), {
    kind: 'homework',
    studentIds: [studentId],
    audience: ['student', 'parent'],
    target: { type: 'homework' },
    createText: (recipient) =>
      createHomeworkText(recipient, 'assigned', { ...row.homework, subjectId: row.subjectId }),
  });
}

/** Notifies the two student logins and their parent about the newest of their seeded rows. */
export async function seedFamilyNotifications(context: SeedContext): Promise<void> {
  const studentIds = [context.logins.student.id, context.logins.yksStudent.id];
  const weekStart = getWeekStart(context.today);
  await notifyLatestResults(context, studentIds);
  await notifyProgramsSaved(
    createPastTransaction(context, weekStart, '08:30'),
    new Map(studentIds.map((id) => [id, 1])),
    weekStart,
  );
  for (const studentId of studentIds) {
    await notifyLatestAbsence(context, studentId);
    await notifyLatestHomework(context, studentId);
  }
}
