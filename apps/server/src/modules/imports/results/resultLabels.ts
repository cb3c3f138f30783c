import { listSubjects, type ExamType } from '@netrota/core/domain/curriculum';
import {
  createMeasureField,
  listScoreTypes,
  RANK_MEASURES,
  SUBJECT_MEASURES,
} from '@netrota/core/domain/importFields';
import { IDENTITY_LABEL_ENTRIES, IDENTITY_LABELS } from '../columns/identityLabels';
import {
  combineLabels,
  combineLabelsInAnyOrder,
  createLabelLookup,
  type LabelEntry,
  type LabelLookup,
} from '../columns/labels';

const MEASURE_LABELS = {
  correct: ['d', 'ds', 'doğru', 'doğru sayısı', 'correct'],
  wrong: ['y', 'ys', 'yanlış', 'yanlış sayısı', 'wrong', 'incorrect'],
  blank: ['b', 'bs', 'boş', 'boş sayısı', 'blank', 'empty'],
  net: ['n', 'net', 'neti'],
};
const SCORE_LABELS = ['puan', 'puanı', 'score'];
const RANK_LABELS = ['derece', 'derecesi', 'dereceler', 'sıra', 'sırası', 'sıralama', 'sıralaması', 'rank'];
const RANK_SCOPE_LABELS = {
  classRank: ['sınıf', 'şube', 'class'],
  institutionRank: ['kurum', 'okul', 'institution'],
  districtRank: ['ilçe', 'district'],
  provinceRank: ['il', 'province'],
  generalRank: ['genel', 'türkiye', 'general'],
};
const TOPIC_ROW_LABELS = {
  subject: ['ders', 'ders adı', 'subject'],
  topic: ['konu', 'konu adı', 'kazanım', 'topic'],
};

export const RESULT_HEADER_LABELS = [...IDENTITY_LABELS, ...Object.values(MEASURE_LABELS).flat()];

export const findMeasure = createLabelLookup(Object.entries(MEASURE_LABELS));
export const findTopicRowField = createLabelLookup(Object.entries(TOPIC_ROW_LABELS));
export const findRankHeading = createLabelLookup([['rank', RANK_LABELS]]);

export function listSubjectLabels(examType: ExamType): LabelEntry[] {
  return listSubjects(examType).map(({ id, names, aliases }) => [
    id,
    [id, ...combineLabels(['', examType], [names.tr, names.en, ...aliases])],
  ]);
}

function listScoreLabels(examType: ExamType): LabelEntry[] {
  return listScoreTypes(examType).flatMap((scoreType): LabelEntry[] => {
    // Only AYT has several scores, which a label must tell apart.
    const prefixes = examType === 'AYT' ? [scoreType] : [scoreType, ''];
    const rankEntries = RANK_MEASURES.map((measure): LabelEntry => [
      createMeasureField(scoreType, measure),
      combineLabels(prefixes, combineLabelsInAnyOrder(RANK_SCOPE_LABELS[measure], RANK_LABELS)),
    ]);
    return [
      [createMeasureField(scoreType, 'score'), combineLabelsInAnyOrder(prefixes, SCORE_LABELS)],
      ...rankEntries,
    ];
  });
}

/** Finds the fields of a file with one row per student. */
export function createResultFieldLookup(examType: ExamType): LabelLookup {
  const subjectEntries = listSubjectLabels(examType).flatMap(([subjectId, labels]) =>
    SUBJECT_MEASURES.map((measure): LabelEntry => [
      createMeasureField(subjectId, measure),
      combineLabelsInAnyOrder(labels, MEASURE_LABELS[measure]),
    ]),
  );
  return createLabelLookup([...IDENTITY_LABEL_ENTRIES, ...subjectEntries, ...listScoreLabels(examType)]);
}
