import type { StudentOverview } from '@netrota/core/api/analytics';
import type { UserTransaction } from '../../db/runUserTransaction';
import { getVisibleClass } from '../people/classQueries';
import { getProgramSummary } from '../program/homeSummary';
import { selectLatestResults } from '../results/latestResults';
import { listResults } from '../results/queries';
import { listAbsenceTotals } from '../school/absences';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { listFollowUps } from './followUps';

export async function getStudentOverview(
  transaction: UserTransaction,
  studentId: string,
): Promise<StudentOverview> {
  const { db } = transaction;
  const student = await getVisibleStudent(db, studentId);
  const [currentTerm] = await listAbsenceTotals(transaction, studentId);
  const [followUp] = await listFollowUps(transaction, studentId);
  return {
    className: student.classId && (await getVisibleClass(db, student.classId)).name,
    latestResults: selectLatestResults(await listResults(db, studentId)),
    program: await getProgramSummary(transaction, student),
    absentCount: currentTerm?.absentCount ?? 0,
    followUpReasons: followUp?.reasons ?? [],
  };
}
