import { sql } from 'drizzle-orm';
import type { FollowUp } from '@netrota/core/api/analytics';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import {
  calculateSeverity,
  FOLLOW_UP_WINDOWS,
  listFollowUpReasons,
  type ExamHistory,
} from '@netrota/core/domain/followUp';
import { compareTurkishText } from '@netrota/core/domain/text';
import type { UserTransaction } from '../../db/runUserTransaction';

const factColumns = {
  studentId: sql<string>`student_id`,
  fullName: sql<string>`full_name`,
  className: sql<string | null>`class_name`,
  examHistories: sql<ExamHistory[]>`exam_histories`,
  absentLessonCount: sql<number>`absent_lesson_count::int`,
  absentDayCount: sql<number>`absent_day_count::int`,
  dueTaskCount: sql<number>`due_task_count::int`,
  missedTaskCount: sql<number>`missed_task_count::int`,
};

function compareBySeverity(left: FollowUp, right: FollowUp): number {
  return (
    calculateSeverity(right.reasons) - calculateSeverity(left.reasons) ||
    compareTurkishText(left.fullName, right.fullName)
  );
}

/** The user's students who have a reason to be followed up, most severe first. */
export async function listFollowUps(
  { db, now }: UserTransaction,
  onlyStudentId: string | null = null,
): Promise<FollowUp[]> {
  const { examCount, examDayCount, absenceDayCount, taskDayCount } = FOLLOW_UP_WINDOWS;
  const students = await db.select(factColumns).from(sql`app.list_follow_up_facts(
    ${onlyStudentId}, ${getTurkeyDate(now)}, ${examCount}, ${examDayCount}, ${absenceDayCount}, ${taskDayCount})`);
  return students
    .map(({ studentId, fullName, className, ...facts }) => ({
      studentId,
      fullName,
      className,
      reasons: listFollowUpReasons(facts),
    }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort(compareBySeverity);
}
