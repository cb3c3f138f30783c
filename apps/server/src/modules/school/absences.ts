import { and, between, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type { Absence, AbsenceTotals } from '@netrota/core/api/schoolAbsences';
import type { AttendanceMark } from '@netrota/core/domain/attendance';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { approvedAbsences } from '../../db/schema/approvedAbsences';
import { terms } from '../../db/schema/institutions';

export function listAbsences(db: Database, studentId: string, page: PageQuery): Promise<Page<Absence>> {
  const query = db
    .select()
    .from(approvedAbsences)
    .where(eq(approvedAbsences.studentId, studentId))
    .orderBy(desc(approvedAbsences.date), desc(approvedAbsences.hour), approvedAbsences.lessonId);
  return fetchPage(query, page);
}

function countMarks(mark: AttendanceMark): SQL<number> {
  return sql<number>`count(*) filter (where ${approvedAbsences.mark} = ${mark})::int`;
}

const getTotalsQuery = definePreparedQuery((db) =>
  db
    .select({
      termId: terms.id,
      termName: terms.name,
      absentCount: countMarks('absent'),
      lateCount: countMarks('late'),
      excusedCount: countMarks('excused'),
    })
    .from(terms)
    .leftJoin(
      approvedAbsences,
      and(
        eq(approvedAbsences.studentId, sql.placeholder('studentId')),
        between(approvedAbsences.date, terms.startDate, terms.endDate),
      ),
    )
    .where(
      and(
        eq(terms.institutionId, sql.placeholder('institutionId')),
        lte(terms.startDate, sql.placeholder('today')),
      ),
    )
    .groupBy(terms.id)
    .orderBy(desc(terms.startDate))
    .prepare('list_absence_totals'),
);

/** The first row is the current term: the one that began last. */
export function listAbsenceTotals(
  { db, user, now }: UserTransaction,
  studentId: string,
): Promise<AbsenceTotals[]> {
  return getTotalsQuery(db).execute({
    studentId,
    institutionId: user.institutionId,
    today: getTurkeyDate(now),
  });
}
