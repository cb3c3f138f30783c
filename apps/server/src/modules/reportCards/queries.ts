import { and, desc, eq, sql } from 'drizzle-orm';
import type { Grade, ReportCard } from '@netrota/core/api/reportCards';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { selectJsonRows } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { terms } from '../../db/schema/institutions';
import { reportCards } from '../../db/schema/reportCards';

const getReportCardsQuery = definePreparedQuery((db) => {
  const { id, studentId, termId } = reportCards;
  const grades = selectJsonRows<Grade>(sql`
    select subject_name as "subjectName", score from report_card_grades as grades
    where grades.student_id = ${studentId} and grades.term_id = ${termId}
    order by sort_index`);
  return db
    .select({ id, studentId, termId, term: terms.name, grades })
    .from(reportCards)
    .innerJoin(terms, eq(terms.id, termId))
    .where(eq(studentId, sql.placeholder('studentId')))
    .orderBy(desc(terms.startDate))
    .prepare('list_report_cards');
});

/** Latest term first. */
export function listReportCards(db: Database, studentId: string): Promise<ReportCard[]> {
  return getReportCardsQuery(db).execute({ studentId });
}

export async function deleteReportCard(db: Database, studentId: string, termId: string): Promise<void> {
  await db
    .delete(reportCards)
    .where(and(eq(reportCards.studentId, studentId), eq(reportCards.termId, termId)));
}
