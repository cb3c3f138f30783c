import type { ExamType } from './curriculum';
import type { ExamSection } from './resultValidation';

export const ANSWER_OPTIONS = ['A', 'B', 'C', 'D', 'E'] as const;
export const BOOKLETS = ['A', 'B'] as const;
export const CANCELLATIONS = ['dropped', 'correctForAll'] as const;
export const MAX_QUESTION_NUMBER = 999;

export type AnswerOption = (typeof ANSWER_OPTIONS)[number];
export type Booklet = (typeof BOOKLETS)[number];
export type Cancellation = (typeof CANCELLATIONS)[number];

export interface KeyQuestion {
  /** As printed in booklet A. A section's numbers are consecutive, and need not start at 1. */
  number: number;
  bookletBNumber: number | null;
  /** Only a cancelled question can be saved without an answer. */
  answer: AnswerOption | null;
  topicId: string | null;
  cancellation: Cancellation | null;
}

export interface KeySection {
  subjectId: string;
  /** The second half of `questions` is the philosophy block that a student can answer instead of religion. */
  hasAlternativeBlock: boolean;
  questions: KeyQuestion[];
}

export function listAnswerOptions(examType: ExamType): AnswerOption[] {
  return ANSWER_OPTIONS.filter((option) => examType !== 'LGS' || option !== 'E');
}

export function allowsAlternativeBlock(subjectId: string): boolean {
  return subjectId === 'tyt_religion' || subjectId === 'ayt_religion';
}

export function findBySubject<Row extends { subjectId: string }>(
  rows: readonly Row[],
  subjectId: string,
): Row | undefined {
  return rows.find((row) => row.subjectId === subjectId);
}

export function hasBookletB({ questions }: KeySection): boolean {
  return questions.some((question) => question.bookletBNumber !== null);
}

export function splitBlocks({
  questions,
  hasAlternativeBlock,
}: KeySection): [main: KeyQuestion[], alternative: KeyQuestion[]] {
  const blockLength = hasAlternativeBlock ? Math.ceil(questions.length / 2) : questions.length;
  return [questions.slice(0, blockLength), questions.slice(blockLength)];
}

export function countDroppedQuestions(questions: KeyQuestion[]): number {
  return questions.filter((question) => question.cancellation === 'dropped').length;
}

/** The `questionCount` that the exam's section has under this key. */
export function countScoredQuestions(section: KeySection): number {
  const [mainBlock] = splitBlocks(section);
  return mainBlock.length - countDroppedQuestions(mainBlock);
}

/** The section's length in the booklet, which includes the questions that `storedKey` drops. */
export function countPrintedQuestions(
  { subjectId, questionCount }: ExamSection,
  storedKey: KeySection[],
): number {
  const storedSection = findBySubject(storedKey, subjectId);
  return questionCount + (storedSection ? countDroppedQuestions(splitBlocks(storedSection)[0]) : 0);
}

/** Removes questions from the end, or appends empty ones. */
export function resizeQuestions(questions: KeyQuestion[], questionCount: number): KeyQuestion[] {
  const firstNumber = questions[0]?.number ?? 1;
  const emptyFields = { bookletBNumber: null, answer: null, topicId: null, cancellation: null };
  return Array.from(
    { length: questionCount },
    (_, index) => questions[index] ?? { number: firstNumber + index, ...emptyFields },
  );
}

/** `storedKey`, with an empty question wherever the exam has one that the key lacks. */
export function createKeyDraft(examSections: ExamSection[], storedKey: KeySection[]): KeySection[] {
  return examSections.map((examSection) => {
    const { subjectId } = examSection;
    const { hasAlternativeBlock = allowsAlternativeBlock(subjectId), questions = [] } =
      findBySubject(storedKey, subjectId) ?? {};
    const questionCount = countPrintedQuestions(examSection, storedKey) * (hasAlternativeBlock ? 2 : 1);
    return { subjectId, hasAlternativeBlock, questions: resizeQuestions(questions, questionCount) };
  });
}

export function shiftQuestionNumbers<Question extends Pick<KeyQuestion, 'number' | 'bookletBNumber'>>(
  question: Question,
  shift: number,
): Question {
  const { number, bookletBNumber } = question;
  return {
    ...question,
    number: number + shift,
    bookletBNumber: bookletBNumber === null ? null : bookletBNumber + shift,
  };
}
