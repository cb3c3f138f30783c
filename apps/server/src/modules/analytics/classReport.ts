import { and, gte, isNull, sql } from 'drizzle-orm';
import type { ClassReport, StudentPerformance } from '@netrota/core/api/analyticsClasses';
import type { ReportScope } from '@netrota/core/api/results';
import { calculateChange, MIN_AVERAGE_RESULT_COUNT } from '@netrota/core/domain/trend';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { examAverages } from '../../db/schema/exams';
import { examResults } from '../../db/schema/results';
import { getVisibleClass } from '../people/classQueries';
import { listRosterStudents } from '../users/listRosterStudents';
import { getTotalSeries, listSubjectSeries, listTopicTotals } from './classAggregates';
import { createResultSelection, listExamIds, selectExamIndex, type ResultSelection } from './resultSelection';

async function listStudentPerformances(
  db: Database,
  selection: ResultSelection,
): Promise<StudentPerformance[]> {
  const { students, historyExamIds } = selection;
  const studentIds = students.map((student) => student.studentId);
  const isInScope = equalsAny(examResults.examId, listExamIds(selection));
  const aggregates = await db
    .select({
      studentId: examResults.studentId,
      examCount: sql`count(*) filter (where ${isInScope})`.mapWith(Number),
      averageNet: sql<number | null>`
        round(avg(total_net) filter (where ${isInScope} and not is_partial), 2)::float8`,
      newestNets: sql<number[] | null>`
        array_agg(total_net::float8 order by array_position(${sql.param(historyExamIds)}::uuid[], exam_id))
          filter (where not is_partial)`,
    })
    .from(examResults)
    .where(and(equalsAny(examResults.studentId, studentIds), equalsAny(examResults.examId, historyExamIds)))
    .groupBy(examResults.studentId);
  const aggregatesByStudentId = new Map(aggregates.map((row) => [row.studentId, row]));
  return students.map((student) => {
    const {
      examCount = 0,
      averageNet = null,
      newestNets,
    } = aggregatesByStudentId.get(student.studentId) ?? {};
    const [lastNet = null, previousNet = null] = newestNets ?? [];
    // Without an average, the last complete result is earlier than the scope.
    const netChange = averageNet === null ? null : calculateChange(lastNet, previousNet);
    return { ...student, examCount, averageNet, netChange };
  });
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
