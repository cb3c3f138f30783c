import { SUBJECTS, type ExamTrack } from './curriculum';
import { roundNet } from './net';
import { foldText } from './text';

/** The subjects with which a student's first report card starts, named as on a Turkish report card. */
export const DEFAULT_GRADE_SUBJECTS: Record<ExamTrack, string[]> = {
  LGS: ['Türkçe', 'Matematik', 'Fen Bilimleri', 'İngilizce', 'İnkılap Tarihi', 'Din Kültürü'],
  YKS: ['Edebiyat', 'Matematik', 'Fizik', 'Kimya', 'Biyoloji', 'Tarih', 'Coğrafya', 'İngilizce'],
};

const SUBJECT_LABELS = SUBJECTS.flatMap(({ id, names, aliases }) =>
  [names.tr, names.en, ...aliases].map((label) => ({ subjectId: id, foldedLabel: foldText(label) })),
);

/** The first curriculum subject that `subjectName` names. A report card can also hold other subjects. */
export function findGradeSubjectId(subjectName: string): string | undefined {
  const foldedName = foldText(subjectName);
  return SUBJECT_LABELS.find(({ foldedLabel }) => foldedLabel === foldedName)?.subjectId;
}

/** The unweighted mean, rounded to 2 decimals like a net. `grades` must not be empty. */
export function calculateAverageScore(grades: readonly { score: number }[]): number {
  return roundNet(grades.reduce((sum, { score }) => sum + score, 0) / grades.length);
}
