import {
  allowsAlternativeBlock,
  findBySubject,
  listAnswerOptions,
  type KeySection,
} from '@netrota/core/domain/answerKey';
import type { ExamType } from '@netrota/core/domain/curriculum';
import { BLANK_MARK, DOUBLE_MARK } from '@netrota/core/domain/markScoring';
import {
  containsOffset,
  findOverlappingSpan,
  getBookletSpan,
  getSectionLength,
  type LayoutFields,
  type Span,
} from '@netrota/core/domain/opticalLayout';
import type { ExamSection } from '@netrota/core/domain/resultValidation';
import { ApiError } from '../../../http/ApiError';

export type SectionSpan = Span & KeySection;

/** A layout applied to one exam and its key. */
export interface SheetFormat {
  examType: ExamType;
  studentNumber: Span | null;
  fullName: Span | null;
  booklet: Span | null;
  sections: SectionSpan[];
  /** Every field of the form, including the sections that the exam lacks. */
  formSpans: Span[];
  /** Matches a character that is neither one of the exam type's options, a double mark nor a blank. */
  invalidMarkPattern: RegExp;
}

/** An alternative block is read even if the key lacks it, so that its marks are reported instead of ignored. */
function createSectionSpan(section: KeySection, offset: number, formSpans: Span[]): SectionSpan {
  const { length } = section.questions;
  const nextBlock = { offset: offset + length, length };
  const readsNextBlock =
    allowsAlternativeBlock(section.subjectId) &&
    !section.hasAlternativeBlock &&
    !formSpans.some((span) => containsOffset(nextBlock, span.offset));
  return { ...section, offset, length: readsNextBlock ? 2 * length : length };
}

export function createSheetFormat(
  fields: LayoutFields,
  exam: { type: ExamType; sections: ExamSection[] },
  key: KeySection[],
): SheetFormat {
  const identity = {
    studentNumber: fields.studentNumber,
    fullName: fields.fullName,
    booklet: getBookletSpan(fields),
  };
  const identitySpans = Object.values(identity).filter((span) => span !== null);
  const formSpans = [
    ...identitySpans,
    ...fields.sections.map(({ subjectId, offset }) => ({ offset, length: getSectionLength(subjectId, key) })),
  ];
  const sections = fields.sections
    .filter(({ subjectId }) => findBySubject(exam.sections, subjectId))
    .map(({ subjectId, offset }) => {
      const section = findBySubject(key, subjectId);
      if (!section)
        throw new ApiError('answer_key_missing', `section ${subjectId} has no answer key`, { subjectId });
      return createSectionSpan(section, offset, formSpans);
    });
  if (sections.length === 0)
    throw new ApiError('optical_layout_mismatch', "opticalLayout has none of the exam's sections");
  const overlap = findOverlappingSpan([...identitySpans, ...sections]);
  if (overlap)
    throw new ApiError(
      'optical_layout_mismatch',
      `two fields of opticalLayout overlap at offset ${overlap.offset}`,
    );

  const invalidMarkPattern = new RegExp(
    `[^${listAnswerOptions(exam.type).join('')}${DOUBLE_MARK}${BLANK_MARK}]`,
    'i',
  );
  return {
    ...identity,
    examType: exam.type,
    sections,
    formSpans: [...formSpans, ...sections],
    invalidMarkPattern,
  };
}
