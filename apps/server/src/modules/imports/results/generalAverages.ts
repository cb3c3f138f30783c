import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { createMeasureField, type PlainField } from '@netrota/core/domain/importFields';
import { calculateNet } from '@netrota/core/domain/net';
import type { Database } from '../../../db/pools';
import { examSections } from '../../../db/schema/exams';
import type { StoredExam } from '../../exams/queries';
import { isDecimal, parseDecimal } from '../rows/numbers';
import { listCells, type Table } from '../rows/table';

function readAverageNet(table: Table, exam: StoredExam, subjectId: string): number | null {
  const row = table.generalAverageRow;
  if (!row) return null;
  const readSum = (measure: PlainField): number | null => {
    const cells = listCells(table, row, createMeasureField(subjectId, measure));
    return cells.length > 0 && cells.every(isDecimal) ? sumBy(cells, parseDecimal) : null;
  };
  const correct = readSum('correct');
  const wrong = readSum('wrong');
  // The file's own net comes first, because its average counts are already rounded.
  return (
    readSum('net') ??
    (correct === null || wrong === null ? null : calculateNet({ correct, wrong }, exam.type))
  );
}

/** Stores the publisher's average over all participants, for the sections that the file gives it for. */
export async function saveGeneralAverages(
  db: Database,
  exam: StoredExam,
  table: Table,
  skippedSubjectIds: string[],
): Promise<void> {
  for (const { subjectId, questionCount } of exam.sections) {
    if (skippedSubjectIds.includes(subjectId)) continue;
    const generalAverageNet = readAverageNet(table, exam, subjectId);
    if (generalAverageNet === null || Math.abs(generalAverageNet) > questionCount) continue;
    await db
      .update(examSections)
      .set({ generalAverageNet })
      .where(and(eq(examSections.examId, exam.id), eq(examSections.subjectId, subjectId)));
  }
}
