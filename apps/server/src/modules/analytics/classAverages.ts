import { eq } from 'drizzle-orm';
import type {
  ClassAverages,
  ClassAveragesQuery,
  ExamTypeAverages,
  SubjectAverage,
} from '@netrota/core/api/analyticsClasses';
import type { ReportScope, SubjectProgress } from '@netrota/core/api/results';
import type { Page } from '@netrota/core/api/schemas';
import { listExamTypes } from '@netrota/core/domain/curriculum';
import { collateTurkish } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classes } from '../../db/schema/people';
import { listRosterStudents, type RosterStudent } from '../users/listRosterStudents';
import { getTotalSeries, listSubjectSeries } from './classAggregates';
import { createResultSelection } from './resultSelection';

function createSubjectAverage({ subjectId, averageNet, points }: SubjectProgress): SubjectAverage {
  const questionCount = Math.max(...points.map((point) => point.questionCount));
  return { subjectId, averageNet: averageNet ?? 0, questionCount };
}

async function listExamTypeAverages(
  transaction: UserTransaction,
  students: RosterStudent[],
  scopes: ReportScope[],
): Promise<ExamTypeAverages[]> {
  const averages = [];
  for (const scope of scopes) {
    const selection = await createResultSelection(transaction, students, scope);
    if (selection.exams.length === 0) continue;
    averages.push({
      examType: scope.examType,
      examCount: selection.exams.length,
      averageNet: (await getTotalSeries(transaction.db, selection)).averageNet,
      subjects: (await listSubjectSeries(transaction.db, selection)).map(createSubjectAverage),
    });
  }
  return averages;
}

/** Runs the class report's own queries per class, so that both show the same averages. */
export async function listClassAverages(
  transaction: UserTransaction,
  { lastExamCount, ...pageQuery }: ClassAveragesQuery,
): Promise<Page<ClassAverages>> {
  const { db, user } = transaction;
  const classQuery = db
    .select()
    .from(classes)
    .where(eq(classes.institutionId, user.institutionId))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name));
  const classPage = await fetchPage(classQuery, pageQuery);
  const items = [];
  for (const { id, name, examTrack } of classPage.items) {
    const students = await listRosterStudents(db, id);
    const scopes = listExamTypes(examTrack).map((examType) => ({ examType, lastExamCount }));
    const examTypes = await listExamTypeAverages(transaction, students, scopes);
    items.push({ classId: id, name, studentCount: students.length, examTypes });
  }
  return { items, nextCursor: classPage.nextCursor };
}
