import { and, eq, inArray, lt } from 'drizzle-orm';
import type { NetPoint, ProgressReport, ReportScope, ResultDetail } from '@netrota/core/api/results';
import { MIN_AVERAGE_RESULT_COUNT } from '@netrota/core/domain/trend';
import type { Database } from '../../db/pools';
import { examAverages } from '../../db/schema/exams';
import { examResults } from '../../db/schema/results';
import { getProgressReport } from '../results/progressReport';
import { getResultDetail } from '../results/resultDetail';

// Row-level security shows staff more than it shows a family, and a printed page goes to the family.

const WITHOUT_RANKS = { scores: [], classRank: null, classSize: null };

type AverageFilter = <Row extends { classAverageNet: number | null }>(
  row: Row,
  examId: string | undefined,
  subjectId: string | null,
) => Row;

/** Returns a function that clears a row's class average if it covers too few results. */
async function createAverageFilter(
  db: Database,
  studentId: string,
  examIds: string[],
): Promise<AverageFilter> {
  const smallAverages = await db
    .select({ examId: examAverages.examId, subjectId: examAverages.subjectId })
    .from(examResults)
    .innerJoin(
      examAverages,
      and(eq(examAverages.examId, examResults.examId), eq(examAverages.classId, examResults.classId)),
    )
    .where(
      and(
        eq(examResults.studentId, studentId),
        inArray(examResults.examId, examIds),
        lt(examAverages.resultCount, MIN_AVERAGE_RESULT_COUNT),
      ),
    );
  return (row, examId, subjectId) =>
    smallAverages.some((average) => average.examId === examId && average.subjectId === subjectId)
      ? { ...row, classAverageNet: null }
      : row;
}

export async function getFamilyResult(
  db: Database,
  studentId: string,
  exam: { id: string; ranksPublished: boolean },
): Promise<ResultDetail> {
  const result = await getResultDetail(db, { studentId, examId: exam.id });
  const filterAverage = await createAverageFilter(db, studentId, [exam.id]);
  return {
    ...filterAverage(result, exam.id, null),
    ...(exam.ranksPublished ? {} : WITHOUT_RANKS),
    subjects: result.subjects.map((subject) => filterAverage(subject, exam.id, subject.subjectId)),
  };
}

export async function getFamilyProgress(
  db: Database,
  studentId: string,
  scope: ReportScope,
): Promise<ProgressReport> {
  const progress = await getProgressReport(db, studentId, scope);
  const examIds = progress.exams.map((exam) => exam.examId);
  const filterAverage = await createAverageFilter(db, studentId, examIds);
  const filterPoints = (points: NetPoint[], subjectId: string | null): NetPoint[] =>
    points.map((point) => filterAverage(point, examIds[point.examIndex], subjectId));
  return {
    ...progress,
    total: { ...progress.total, points: filterPoints(progress.total.points, null) },
    subjects: progress.subjects.map((subject) => ({
      ...subject,
      points: filterPoints(subject.points, subject.subjectId),
    })),
  };
}
