import { and, desc, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Exam, ExamParticipant, ExamSummary } from '@netrota/core/api/exams';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { getExamTrack, sortBySubject, type ExamType } from '@netrota/core/domain/curriculum';
import { collateTurkish } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import { examAverages, exams, examSections } from '../../db/schema/exams';
import { classes, users } from '../../db/schema/people';
import { examResults } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';

export type StoredExam = Exam & { institutionId: string };

const examSummaryColumns = {
  ...getTableColumns(exams),
  averageNet: examAverages.averageNet,
  resultCount: sql<number>`(select count(*)::int from ${examResults} where ${examResults.examId} = ${exams.id})`,
};

const isTotalAverage = and(
  eq(examAverages.examId, exams.id),
  isNull(examAverages.classId),
  isNull(examAverages.subjectId),
);

export function listExams(
  db: Database,
  institutionId: string,
  { examType, ...page }: PageQuery & { examType?: ExamType },
): Promise<Page<ExamSummary>> {
  const query = db
    .select(examSummaryColumns)
    .from(exams)
    .leftJoin(examAverages, isTotalAverage)
    .where(and(eq(exams.institutionId, institutionId), examType && eq(exams.type, examType)))
    .orderBy(desc(exams.date), desc(exams.createdAt));
  return fetchPage(query, page);
}

export async function getExam(db: Database, examId: string): Promise<StoredExam> {
  const [exam] = await db
    .select(examSummaryColumns)
    .from(exams)
    .leftJoin(examAverages, isTotalAverage)
    .where(eq(exams.id, examId));
  if (!exam) throw new ApiError('not_found', `exam ${examId} does not exist`);
  const { subjectId, questionCount } = examSections;
  const sections = await db
    .select({ subjectId, questionCount, averageNet: examAverages.averageNet })
    .from(examSections)
    .leftJoin(
      examAverages,
      and(
        eq(examAverages.examId, examId),
        isNull(examAverages.classId),
        eq(examAverages.subjectId, subjectId),
      ),
    )
    .where(eq(examSections.examId, examId));
  return { ...exam, sections: sortBySubject(sections) };
}

/** Serializes the writes to one exam, so that its stored ranks and averages cover every result. */
export async function lockExam(db: Database, examId: string): Promise<StoredExam> {
  await db.select({ id: exams.id }).from(exams).where(eq(exams.id, examId)).for('no key update');
  return getExam(db, examId);
}

export function listParticipants(db: Database, exam: StoredExam): Promise<ExamParticipant[]> {
  const isExpected = and(eq(users.examTrack, getExamTrack(exam.type)), isNull(users.deactivatedAt));
  return db
    .select({
      studentId: users.id,
      fullName: users.fullName,
      studentNumber: users.studentNumber,
      className: classes.name,
      studyField: users.studyField,
      totalNet: examResults.totalNet,
      isPartial: examResults.isPartial,
    })
    .from(users)
    .leftJoin(examResults, and(eq(examResults.studentId, users.id), eq(examResults.examId, exam.id)))
    .leftJoin(classes, eq(classes.id, sql`coalesce(${examResults.classId}, ${users.classId})`))
    .where(
      and(
        eq(users.institutionId, exam.institutionId),
        eq(users.role, 'student'),
        or(isExpected, isNotNull(examResults.examId)),
      ),
    )
    .orderBy(classes.gradeLevel, collateTurkish(classes.name), collateTurkish(users.fullName));
}
