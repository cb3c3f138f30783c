import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Term } from '@netrota/core/api/institution';
import { gradeSchema, gradesSchema, type ReportCardList } from '@netrota/core/api/reportCards';
import { idSchema } from '@netrota/core/api/schemas';
import { DEFAULT_GRADE_SUBJECTS } from '@netrota/core/domain/reportCards';

/** A row without a score becomes `null`, so a suggested subject can be left empty. */
const gradeRowSchema = z
  .object({ subjectName: z.string(), score: z.string().trim() })
  .transform(({ subjectName, score }) =>
    score === '' ? null : { subjectName, score: Number(score.replace(',', '.')) },
  )
  .pipe(gradeSchema.nullable());

export const reportCardDraftSchema = z.object({
  termId: idSchema,
  grades: z
    .array(gradeRowSchema)
    .transform((rows) => rows.filter((row) => row !== null))
    .pipe(gradesSchema),
});
export type ReportCardDraft = z.input<typeof reportCardDraftSchema>;
export type ReportCardFormState = UseFormReturn<
  ReportCardDraft,
  unknown,
  z.output<typeof reportCardDraftSchema>
>;

/** Suggests the latest of `terms` that has started, and the subjects of the student's latest card or track. */
export function createNewDraft(existingCards: ReportCardList, terms: Term[], today: string): ReportCardDraft {
  const term = terms.filter(({ startDate }) => startDate <= today).at(-1) ?? terms[0];
  const subjectNames =
    existingCards.items[0]?.grades.map((grade) => grade.subjectName) ??
    DEFAULT_GRADE_SUBJECTS[existingCards.examTrack ?? 'LGS'];
  return { termId: term?.id ?? '', grades: subjectNames.map((subjectName) => ({ subjectName, score: '' })) };
}
