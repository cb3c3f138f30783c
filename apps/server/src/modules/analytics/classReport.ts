import { and, gte, isNull, sql } from 'drizzle-orm';
import type { ClassReport, StudentPerformance } from '@netrota/core/api/analyticsClasses';
import type { ReportScope } from '@netrota/core/api/results';
import { MIN_AVERAGE_RESULT_COUNT } from '@netrota/core/domain/trend';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { examAverages } from '../../db/schema/exams';
import { resultSummaries } from '../../db/schema/resultSummaries';
import { getVisibleClass } from '../people/classQueries';
import { getTotalSeries, listSubjectSeries, listTopicTotals } from './classAggregates';
import {
  createResultSelection,
  isSelectedResult,
  listExamIds,
  listRosterStudents,
  selectExamIndex,
  type ResultSelection,
} from './resultSelection';

const EMPTY_PERFORMANCE = { examCount: 0, averageNet: null, netChange: null };

async function listStudentPerformances(
  db: Database,
  selection: ResultSelection,
): Promise<StudentPerformance[]> {
  const performances = await db
    .select({
      studentId: resultSummaries.studentId,
      examCount: sql<number>`count(*)::int`,
      averageNet: sql<number | null>`round(avg(total_net) filter (where not is_partial), 2)::float8`,
      netChange: sql<number | null>`
        (array_agg(net_change::float8 order by date desc, created_at desc) filter (where not is_partial))[1]`,
    })
    .from(resultSummaries)
    .where(isSelectedResult(resultSummaries, selection))
    .groupBy(resultSummaries.studentId);
  const performancesByStudentId = new Map(performances.map((row) => [row.studentId, row]));
  return selection.students.map((student) => ({
    ...student,
    ...(performancesByStudentId.get(student.studentId) ?? EMPTY_PERFORMANCE),
  }));
}

function listInstitutionAverages(
  db: Database,
  selection: ResultSelection,
): Promise<ClassReport['institutionAverages']> {
  return db
    .select({
      examIndex: selectExamIndex(examAverages.examId, selection),
      subjectId: examAverages.subjectId,
      net: examAverages.averageNet,
    })
    .from(examAverages)
    .where(
      and(
        equalsAny(examAverages.examId, listExamIds(selection)),
        isNull(examAverages.classId),
        gte(examAverages.resultCount, MIN_AVERAGE_RESULT_COUNT),
      ),
    );
}

/** Covers the class's current students, including the results that they had in an earlier class. */
export async function getClassReport(
  transaction: UserTransaction,
  classId: string,
  scope: ReportScope,
): Promise<ClassReport> {
  const { db } = transaction;
  await getVisibleClass(db, classId);
  const selection = await createResultSelection(transaction, await listRosterStudents(db, classId), scope);
  return {
    examCount: selection.exams.length,
    exams: selection.exams,
    total: await getTotalSeries(db, selection),
    subjects: await listSubjectSeries(db, selection),
    topics: await listTopicTotals(db, classId, listExamIds(selection)),
    institutionAverages: await listInstitutionAverages(db, selection),
    students: await listStudentPerformances(db, selection),
  };
}
