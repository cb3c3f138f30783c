import { and, eq } from 'drizzle-orm';
import { differenceBy, groupBy } from 'es-toolkit';
import type { ReportCardPreview } from '@netrota/core/api/importReportCards';
import { gradesSchema, type Grade } from '@netrota/core/api/reportCards';
import { foldText } from '@netrota/core/domain/text';
import { equalsAny } from '../../../db/expressions';
import type { Database } from '../../../db/pools';
import { terms } from '../../../db/schema/institutions';
import { reportCardGrades } from '../../../db/schema/reportCards';
import { ApiError } from '../../../http/ApiError';
import { InvalidRowError } from '../rows/rowErrors';

/** The term's stored grades, by student id. */
export async function getStoredGrades(
  db: Database,
  termId: string,
  studentIds: string[],
): Promise<Record<string, Grade[]>> {
  const [term] = await db.select({ id: terms.id }).from(terms).where(eq(terms.id, termId));
  if (!term) throw new ApiError('not_found', `term ${termId} does not exist`);
  const { studentId, subjectName, score } = reportCardGrades;
  const rows = await db
    .select({ studentId, subjectName, score })
    .from(reportCardGrades)
    .where(and(equalsAny(studentId, studentIds), eq(reportCardGrades.termId, termId)))
    .orderBy(reportCardGrades.sortIndex);
  return groupBy(rows, (row) => row.studentId);
}

function getSubjectKey({ subjectName }: Grade): string {
  return foldText(subjectName);
}

/** Replaces the subjects that the file has a grade for, and keeps the card's others. */
export function mergeGrades(
  fileGrades: Grade[],
  storedGrades: Grade[] = [],
): { grades: Grade[] } & Pick<ReportCardPreview, 'changedGrades'> {
  const merged = gradesSchema.safeParse([
    ...fileGrades,
    ...differenceBy(storedGrades, fileGrades, getSubjectKey),
  ]);
  if (!merged.success) throw new InvalidRowError('invalid_report_card');
  const changedGrades = fileGrades.flatMap((grade) => {
    const previous = storedGrades.find((stored) => getSubjectKey(stored) === getSubjectKey(grade))?.score;
    return previous === undefined || previous === grade.score
      ? []
      : { subjectName: grade.subjectName, previous, next: grade.score };
  });
  return { grades: merged.data, changedGrades };
}
