import type { ProgressReport, ReportScope, ResultDetail } from '@netrota/core/api/results';
import { pageQuerySchema } from '@netrota/core/api/schemas';
import type { Absence, AbsenceTotals } from '@netrota/core/api/schoolAbsences';
import { getSubject } from '@netrota/core/domain/curriculum';
import type { Priority } from '@netrota/core/domain/priorities';
import type { UserTransaction } from '../../db/runUserTransaction';
import { ApiError } from '../../http/ApiError';
import { getExam } from '../exams/queries';
import { listPriorities } from '../program/priorities';
import { listAbsences, listAbsenceTotals } from '../school/absences';
import { getFamilyProgress, getFamilyResult } from './familyVisibility';
import { getReportMetadata, type Report, type ReportStudent } from './queries';

const PRIORITY_COUNT = 5;
const RECENT_ABSENCE_PAGE = pageQuerySchema.parse({ limit: 4 });

export interface ResultHandout {
  student: ReportStudent;
  result: ResultDetail;
}

export interface ProgressHandout {
  student: ReportStudent;
  progress: ProgressReport;
  priorities: Priority[];
  /** `undefined` until the institution's first term begins. */
  termAbsences: AbsenceTotals | undefined;
  recentAbsences: Absence[];
}

export async function readResultHandouts(
  transaction: UserTransaction,
  students: ReportStudent[],
  examId: string,
): Promise<Report<ResultHandout>> {
  const exam = await getExam(transaction.db, examId);
  if (!exam.published) throw new ApiError('report_exam_unpublished', `exam ${examId} is not published`);
  if (students.length === 0) {
    throw new ApiError('report_has_no_results', `no selected student has a result in exam ${examId}`);
  }
  const handouts = [];
  for (const student of students) {
    handouts.push({ student, result: await getFamilyResult(transaction.db, student.id, exam) });
  }
  return { ...(await getReportMetadata(transaction)), handouts };
}

async function readProgressHandout(
  transaction: UserTransaction,
  student: ReportStudent,
  scope: ReportScope,
): Promise<ProgressHandout> {
  const { db } = transaction;
  const priorities = await listPriorities(db, student);
  const [termAbsences] = await listAbsenceTotals(transaction, student.id);
  const { items: recentAbsences } = await listAbsences(db, student.id, RECENT_ABSENCE_PAGE);
  return {
    student,
    progress: await getFamilyProgress(db, student.id, scope),
    priorities: priorities
      .filter(({ subjectId }) => getSubject(subjectId).examType === scope.examType)
      .slice(0, PRIORITY_COUNT),
    termAbsences,
    recentAbsences,
  };
}

/** A student without results in `scope` still gets a handout, unless no student has any. */
export async function readProgressHandouts(
  transaction: UserTransaction,
  students: ReportStudent[],
  scope: ReportScope,
): Promise<Report<ProgressHandout>> {
  const handouts = [];
  for (const student of students) handouts.push(await readProgressHandout(transaction, student, scope));
  if (handouts.every(({ progress }) => progress.examCount === 0)) {
    throw new ApiError('report_has_no_results', `the scope holds no published ${scope.examType} result`);
  }
  return { ...(await getReportMetadata(transaction)), handouts };
}
