import { and, eq, sql } from 'drizzle-orm';
import type { Grade } from '@netrota/core/api/reportCards';
import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import { reportCardGrades, reportCards } from '../../db/schema/reportCards';

export interface StudentGrades {
  studentId: string;
  /** Must satisfy `gradesSchema`. The order is kept. */
  grades: Grade[];
}

/** Creates each student's report card for the term, or replaces all of its grades. Call it in a transaction. */
export async function saveReportCards(
  db: Database,
  { institutionId, termId }: { institutionId: string; termId: string },
  cards: StudentGrades[],
): Promise<void> {
  const studentIds = cards.map((card) => card.studentId);
  const cardRows = studentIds.map((studentId) => ({ institutionId, termId, studentId }));
  const gradeRows = cards.flatMap(({ studentId, grades }) =>
    grades.map((grade, sortIndex) => ({ ...grade, institutionId, termId, studentId, sortIndex })),
  );

  // Without the lock, two concurrent saves of one card would leave the grades of both.
  await acquireAdvisoryLock(db, `report_cards:${termId}`);
  await insertRows(db, reportCards, cardRows, sql`on conflict do nothing`);
  await db
    .delete(reportCardGrades)
    .where(and(equalsAny(reportCardGrades.studentId, studentIds), eq(reportCardGrades.termId, termId)));
  await insertRows(db, reportCardGrades, gradeRows);
}
