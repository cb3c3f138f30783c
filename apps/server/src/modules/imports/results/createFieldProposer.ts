import { memoize } from 'es-toolkit';
import { IGNORED_FIELD, listImportFields } from '@netrota/core/domain/importFields';
import { foldText } from '@netrota/core/domain/text';
import type { StoredExam } from '../../exams/queries';
import { findIdentityField } from '../columns/identityLabels';
import { createResultFieldLookup, findMeasure, findTopicRowField } from './resultLabels';

const TOTAL_WORDS = ['toplam', 'top', 'total'];
// As in `Türkçe (20 soru)`.
const QUESTION_COUNT_NOTE = /\(\d+( soru)?\)/i;

const getFieldLookup = memoize(createResultFieldLookup);

function findCountMeasure(label: string): string | undefined {
  const measure = findMeasure(label);
  return measure === 'net' ? undefined : measure;
}

function proposeTopicRowField(label: string): string {
  return findIdentityField(label) ?? findTopicRowField(label) ?? findCountMeasure(label) ?? IGNORED_FIELD;
}

function isSubjectCountLabel(label: string): boolean {
  const words = foldText(label).split(' ');
  return (
    words.length > 1 && words.some(findCountMeasure) && !words.some((word) => TOTAL_WORDS.includes(word))
  );
}

/** The counts of a subject that is unknown, or not in the exam, are left for the admin to decide. */
export function createFieldProposer(
  exam: Pick<StoredExam, 'type' | 'sections'>,
  labels: string[],
): (label: string) => string | null {
  if (labels.some(findTopicRowField)) return proposeTopicRowField;
  const findField = getFieldLookup(exam.type);
  const examFields = listImportFields({ kind: 'results', exam });
  return (label) => {
    const field = findField(label) ?? findField(label.replace(QUESTION_COUNT_NOTE, ''));
    if (field && examFields.includes(field)) return field;
    return isSubjectCountLabel(label) ? null : IGNORED_FIELD;
  };
}
