import type { ImportStudent } from '@netrota/core/api/importSchemas';
import { IGNORED_FIELD } from '@netrota/core/domain/importFields';
import { DEFAULT_GRADE_SUBJECTS } from '@netrota/core/domain/reportCards';
import { foldText } from '@netrota/core/domain/text';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { createStudentColumns } from '../columns/createStudentColumns';
import { findIdentityField } from '../columns/identityLabels';
import type { Grid } from '../grid/grid';
import type { Workbook } from '../grid/writeWorkbook';
import { listCandidates } from '../matching/listCandidates';

// Applies to a folded label: an empty one, a row counter, a national id, a summary or a remark.
const NON_SUBJECT_LABEL =
  /^$|\b(sira|s ?no?|t ?c|kimlik|alani?|veli|ort|ortalama\w*|toplam|devamsizlik|aciklama|average|total)\b/;

function isTextColumn({ rows, headerIndex }: Grid, columnIndex: number): boolean {
  const values = rows.slice(headerIndex + 1).flatMap(({ cells }) => cells[columnIndex] || []);
  return values.length > 0 && !values.some((value) => /^\d/.test(value));
}

/** A school can teach any subject, so a column is a subject unless its label or its values say otherwise. */
export function proposeGradeField(grid: Grid, label: string, columnIndex: number): string {
  const isSubject = !NON_SUBJECT_LABEL.test(foldText(label)) && !isTextColumn(grid, columnIndex);
  return findIdentityField(label) ?? (isSubject ? 'grade' : IGNORED_FIELD);
}

export async function getReportCardTemplate(transaction: UserTransaction): Promise<Workbook<ImportStudent>> {
  const subjectColumns = [...new Set(Object.values(DEFAULT_GRADE_SUBJECTS).flat())].map((label) => ({
    label,
  }));
  return {
    name: 'report-cards',
    columns: [...createStudentColumns(transaction.user.locale), ...subjectColumns],
    rows: await listCandidates(transaction),
  };
}
