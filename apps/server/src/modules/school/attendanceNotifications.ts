import { and, eq, ne, type SQL } from 'drizzle-orm';
import { compact, groupBy, uniq } from 'es-toolkit';
import { equalsAny } from '../../db/expressions';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches, attendanceEntries } from '../../db/schema/attendance';
import { lessons } from '../../db/schema/lessons';
import { classes } from '../../db/schema/people';
import { notifyAboutStudents, notifyUsers } from '../notifications/notify';
import { createAbsenceText, createCorrectionText, createRejectionText } from './notificationTexts';
import { lessonColumns, pastLessonColumns } from './storedLessons';

/** Sends one notification per parent, child and day about the entries that satisfy `condition`. */
async function notifyParents(
  transaction: UserTransaction,
  condition: SQL | undefined,
  createText: typeof createAbsenceText,
): Promise<void> {
  const marks = await transaction.db
    .select({ ...pastLessonColumns, studentId: attendanceEntries.studentId, mark: attendanceEntries.mark })
    .from(attendanceEntries)
    .innerJoin(lessons, eq(lessons.id, attendanceEntries.lessonId))
    .where(condition)
    .orderBy(lessons.date, lessons.hour);

  for (const [date, dayMarks] of Object.entries(groupBy(marks, (mark) => mark.date))) {
    const marksByStudent = groupBy(dayMarks, (mark) => mark.studentId);
    await notifyAboutStudents(transaction, {
      kind: 'absence',
      studentIds: Object.keys(marksByStudent),
      audience: ['parent'],
      target: { type: 'absences' },
      createText: (parent) => createText(parent, date, marksByStudent[parent.studentId] ?? []),
    });
  }
}

export function notifyAbsences(transaction: UserTransaction, lessonIds: string[]): Promise<void> {
  const { lessonId, mark } = attendanceEntries;
  return notifyParents(
    transaction,
    and(equalsAny(lessonId, lessonIds), ne(mark, 'present')),
    createAbsenceText,
  );
}

export function notifyCorrections(
  transaction: UserTransaction,
  lessonId: string,
  studentIds: string[],
): Promise<void> {
  const isCorrected = and(
    eq(attendanceEntries.lessonId, lessonId),
    equalsAny(attendanceEntries.studentId, studentIds),
  );
  return notifyParents(transaction, isCorrected, createCorrectionText);
}

/** Notifies the lesson's teacher, and the user who submitted the batch. */
export async function notifyRejection(transaction: UserTransaction, lessonId: string): Promise<void> {
  const [lesson] = await transaction.db
    .select({ ...lessonColumns, submitterId: attendanceBatches.teacherId })
    .from(lessons)
    .innerJoin(attendanceBatches, eq(attendanceBatches.lessonId, lessons.id))
    .innerJoin(classes, eq(classes.id, lessons.classId))
    .where(eq(lessons.id, lessonId));
  if (!lesson) return;
  await notifyUsers(transaction, {
    kind: 'general',
    userIds: uniq(compact([lesson.teacherId, lesson.submitterId])).filter((id) => id !== transaction.user.id),
    target: { type: 'lesson', slotId: lesson.slotId, date: lesson.date },
    createText: ({ locale }) => createRejectionText(locale, lesson),
  });
}
