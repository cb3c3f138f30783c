import { and, desc, eq, exists, lte, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ProgressReport, ReportScope } from '@netrota/core/api/results';
import { equalsAny } from '../../db/expressions';
import type { UserTransaction } from '../../db/runUserTransaction';
import { exams } from '../../db/schema/exams';
import { examResults } from '../../db/schema/results';
import type { RosterStudent } from '../users/listRosterStudents';

/** The results that a class report covers: those of `students` in `exams` (oldest first). */
export interface ResultSelection {
  students: RosterStudent[];
  exams: ProgressReport['exams'];
  /** The ids of `exams` and of the earlier exams of their type, newest first. */
  historyExamIds: string[];
}

/** Selects the published exams in `scope` that at least one of `students` took. */
export async function createResultSelection(
  { db, user }: UserTransaction,
  students: RosterStudent[],
  { examType, lastExamCount, startDate, endDate }: ReportScope,
): Promise<ResultSelection> {
  const studentIds = students.map((student) => student.studentId);
  const studentResults = db
    .select({ examId: examResults.examId })
    .from(examResults)
    .where(and(eq(examResults.examId, exams.id), equalsAny(examResults.studentId, studentIds)));
  const historyExams = await db
    .select({ examId: exams.id, title: exams.title, date: exams.date })
    .from(exams)
    .where(
      and(
        eq(exams.institutionId, user.institutionId),
        eq(exams.type, examType),
        exams.published,
        endDate ? lte(exams.date, endDate) : undefined,
        exists(studentResults),
      ),
    )
    .orderBy(desc(exams.date), desc(exams.createdAt));
  const scopedExams = historyExams
    .filter((exam) => !startDate || exam.date >= startDate)
    .slice(0, lastExamCount);
  return { students, exams: scopedExams.reverse(), historyExamIds: historyExams.map((exam) => exam.examId) };
}

export function listExamIds(selection: ResultSelection): string[] {
  return selection.exams.map((exam) => exam.examId);
}

export function isSelectedResult(
  table: Record<'studentId' | 'examId', AnyPgColumn>,
  selection: ResultSelection,
): SQL | undefined {
  const studentIds = selection.students.map((student) => student.studentId);
  return and(equalsAny(table.studentId, studentIds), equalsAny(table.examId, listExamIds(selection)));
}

/** The zero-based index of `examId` in `selection.exams`. */
export function selectExamIndex(examId: AnyPgColumn, selection: ResultSelection): SQL<number> {
  return sql<number>`array_position(${sql.param(listExamIds(selection))}::uuid[], ${examId}) - 1`;
}
