import { getSubjectName, isSubjectId, STUDY_FIELDS, type ExamType, type Locale } from './curriculum';
import type { SCORE_TYPES } from './resultValidation';

// A field says what a column of an imported file holds: a plain field such as `studentNumber`, or a
// measure of a subject or score type such as `lgs_math.correct` and `SAY.classRank`.

export type ImportTarget =
  | { kind: 'results'; exam: { type: ExamType; sections: { subjectId: string }[] } }
  | { kind: 'roster' }
  | { kind: 'reportCards' };

const FIELD_NAMES = {
  ignored: { tr: 'Aktarılmaz', en: 'Not imported' },
  studentNumber: { tr: 'Öğrenci no', en: 'Student number' },
  name: { tr: 'Ad soyad', en: 'Name' },
  surname: { tr: 'Soyad', en: 'Surname' },
  email: { tr: 'E-posta', en: 'E-mail' },
  className: { tr: 'Sınıf', en: 'Class' },
  classSuffix: { tr: 'Şube', en: 'Class letter' },
  studyField: { tr: 'Alan', en: 'Study field' },
  phone: { tr: 'Telefon', en: 'Phone' },
  parentName: { tr: 'Veli ad soyad', en: 'Parent name' },
  parentSurname: { tr: 'Veli soyad', en: 'Parent surname' },
  parentEmail: { tr: 'Veli e-posta', en: 'Parent e-mail' },
  parentPhone: { tr: 'Veli telefon', en: 'Parent phone' },
  secondParentName: { tr: '2. veli ad soyad', en: 'Second parent name' },
  secondParentSurname: { tr: '2. veli soyad', en: 'Second parent surname' },
  secondParentEmail: { tr: '2. veli e-posta', en: 'Second parent e-mail' },
  secondParentPhone: { tr: '2. veli telefon', en: 'Second parent phone' },
  grade: { tr: 'Ders notu', en: 'Subject grade' },
  subject: { tr: 'Ders', en: 'Subject' },
  topic: { tr: 'Konu', en: 'Topic' },
  correct: { tr: 'Doğru', en: 'Correct' },
  wrong: { tr: 'Yanlış', en: 'Wrong' },
  blank: { tr: 'Boş', en: 'Blank' },
  net: { tr: 'Net', en: 'Net' },
  score: { tr: 'Puan', en: 'Score' },
  classRank: { tr: 'Sınıf sırası', en: 'Class rank' },
  institutionRank: { tr: 'Kurum sırası', en: 'Institution rank' },
  districtRank: { tr: 'İlçe sırası', en: 'District rank' },
  provinceRank: { tr: 'İl sırası', en: 'Province rank' },
  generalRank: { tr: 'Genel sıra', en: 'General rank' },
};
const namesByField = new Map(Object.entries(FIELD_NAMES));

export type PlainField = keyof typeof FIELD_NAMES;

export const IGNORED_FIELD = 'ignored';
export const COUNT_MEASURES = ['correct', 'wrong', 'blank'] as const;
export const SUBJECT_MEASURES = [...COUNT_MEASURES, 'net'] as const;
export const RANK_MEASURES = [
  'classRank',
  'institutionRank',
  'districtRank',
  'provinceRank',
  'generalRank',
] as const;
export const SCORE_MEASURES = ['score', ...RANK_MEASURES] as const;
export const PARENT_PREFIXES = ['parent', 'secondParent'] as const;

const COMMON_FIELDS = [
  IGNORED_FIELD,
  'studentNumber',
  'name',
  'surname',
  'email',
  'className',
  'classSuffix',
];
const PARENT_FIELDS = PARENT_PREFIXES.flatMap((prefix) =>
  ['Name', 'Surname', 'Email', 'Phone'].map((suffix) => prefix + suffix),
);

/** `ownerId` is a subject id or a score type. */
export function createMeasureField(ownerId: string, measure: PlainField): string {
  return `${ownerId}.${measure}`;
}

export function getFieldSubjectId(field: string): string | null {
  const [ownerId = ''] = field.split('.');
  return isSubjectId(ownerId) ? ownerId : null;
}

export function listScoreTypes(examType: ExamType): readonly (typeof SCORE_TYPES)[number][] {
  return examType === 'AYT' ? STUDY_FIELDS : [examType];
}

/** The fields to which a column can be mapped. */
export function listImportFields(target: ImportTarget): string[] {
  if (target.kind === 'roster') return [...COMMON_FIELDS, 'studyField', 'phone', ...PARENT_FIELDS];
  if (target.kind === 'reportCards') return [...COMMON_FIELDS, 'grade'];
  const subjectFields = target.exam.sections.flatMap(({ subjectId }) =>
    SUBJECT_MEASURES.map((measure) => createMeasureField(subjectId, measure)),
  );
  const scoreFields = listScoreTypes(target.exam.type).flatMap((scoreType) =>
    SCORE_MEASURES.map((measure) => createMeasureField(scoreType, measure)),
  );
  return [...COMMON_FIELDS, ...subjectFields, ...scoreFields, 'subject', 'topic', ...COUNT_MEASURES];
}

/** The name of `field` in the app, and its header in templates and exports. */
export function getFieldName(field: string, locale: Locale): string {
  const getPartName = (part: string): string => {
    if (isSubjectId(part)) return getSubjectName(part, locale);
    return namesByField.get(part)?.[locale] ?? (part === 'SOZ' ? 'SÖZ' : part);
  };
  return field.split('.').map(getPartName).join(' ');
}
