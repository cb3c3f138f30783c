import {
  findBySubject,
  hasBookletB,
  splitBlocks,
  type Booklet,
  type KeyQuestion,
  type KeySection,
} from './answerKey';
import type { ExamType } from './curriculum';
import type { AnswerCounts } from './net';
import type { ResultCounts, TopicCounts } from './resultValidation';
import { selectTakenSections } from './takenSections';

export const BLANK_MARK = ' ';
export const DOUBLE_MARK = '*';
export const ANSWER_OUTCOMES = ['correct', 'wrong', 'blank', 'dropped'] as const;
export type AnswerOutcome = (typeof ANSWER_OUTCOMES)[number];

/** One section of a student's answer sheet. */
export interface SectionMarks {
  subjectId: string;
  booklet: Booklet;
  /** One character per question, in the order of `booklet`. Trailing blanks may be missing. */
  marks: string;
}

export interface GradedAnswer {
  question: KeyQuestion;
  /** The question's number in the student's booklet. */
  number: number;
  mark: string;
  outcome: AnswerOutcome;
}

function getOutcome({ answer, cancellation }: KeyQuestion, mark: string): AnswerOutcome {
  if (cancellation === 'dropped') return 'dropped';
  if (cancellation === 'correctForAll' || mark === answer) return 'correct';
  return mark === BLANK_MARK ? 'blank' : 'wrong';
}

function countMarked(answers: GradedAnswer[]): number {
  return answers.filter(({ mark }) => mark !== BLANK_MARK).length;
}

/** Names the part of the key that the marks need and `section` lacks. */
export function findMissingKeyPart(
  section: KeySection,
  { booklet, marks }: SectionMarks,
): 'booklet' | 'alternativeBlock' | null {
  const firstMarkIndex = marks.search(/\S/);
  if (firstMarkIndex === -1) return null;
  if (booklet === 'B' && !hasBookletB(section)) return 'booklet';
  return firstMarkIndex >= section.questions.length ? 'alternativeBlock' : null;
}

/** Grades each question. Of two blocks, the one with more marks counts, and the main block wins a tie. */
export function gradeMarks(section: KeySection, { booklet, marks }: SectionMarks): GradedAnswer[] {
  const firstNumber = section.questions[0]?.number ?? 1;
  function gradeQuestion(question: KeyQuestion): GradedAnswer {
    const number = booklet === 'B' ? (question.bookletBNumber ?? question.number) : question.number;
    const mark = marks[number - firstNumber] ?? BLANK_MARK;
    return { question, number, mark, outcome: getOutcome(question, mark) };
  }
  const [mainBlock, alternativeBlock] = splitBlocks(section);
  const mainAnswers = mainBlock.map(gradeQuestion);
  const alternativeAnswers = alternativeBlock.map(gradeQuestion);
  return countMarked(alternativeAnswers) > countMarked(mainAnswers) ? alternativeAnswers : mainAnswers;
}

export function countOutcomes(answers: Pick<GradedAnswer, 'outcome'>[]): AnswerCounts {
  const counts = { correct: 0, wrong: 0, blank: 0 };
  for (const { outcome } of answers) {
    if (outcome !== 'dropped') counts[outcome] += 1;
  }
  return counts;
}

function countTopics(subjectId: string, answers: GradedAnswer[]): TopicCounts[] {
  const scoredAnswers = answers.filter(({ outcome }) => outcome !== 'dropped');
  const topicIds = new Set(scoredAnswers.map(({ question }) => question.topicId));
  return [...topicIds]
    .filter((topicId) => topicId !== null)
    .map((topicId) => ({
      subjectId,
      topicId,
      ...countOutcomes(scoredAnswers.filter(({ question }) => question.topicId === topicId)),
    }));
}

/** Leaves out an LGS session and an AYT section without any mark. */
export function listAttendedSubjectIds(sheet: Omit<SectionMarks, 'booklet'>[], examType: ExamType): string[] {
  const markCounts = sheet.map(({ subjectId, marks }) => ({
    subjectId,
    correct: marks.replaceAll(BLANK_MARK, '').length,
    wrong: 0,
    blank: 0,
  }));
  return selectTakenSections(markCounts, examType, null).map(({ subjectId }) => subjectId);
}

/** Scores the sections of `sheet`, each of which must be in `key`. */
export function scoreSheet(sheet: SectionMarks[], key: KeySection[], examType: ExamType): ResultCounts {
  const attendedSubjectIds = listAttendedSubjectIds(sheet, examType);
  const result: ResultCounts = { subjects: [], topics: [] };
  for (const sectionMarks of sheet) {
    const { subjectId } = sectionMarks;
    const section = findBySubject(key, subjectId);
    if (!section) throw new RangeError(`key has no section with subjectId "${subjectId}"`);
    // A question that is correct for all must not turn an absence into a result.
    const isAbsent = !attendedSubjectIds.includes(subjectId);
    const answers = gradeMarks(section, sectionMarks).map((answer): GradedAnswer =>
      isAbsent && answer.outcome === 'correct' ? { ...answer, outcome: 'blank' } : answer,
    );
    result.subjects.push({ subjectId, ...countOutcomes(answers) });
    result.topics.push(...countTopics(subjectId, answers));
  }
  return result;
}
