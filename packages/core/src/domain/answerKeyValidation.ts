import {
  countDroppedQuestions,
  countPrintedQuestions,
  countScoredQuestions,
  findBySubject,
  hasBookletB,
  listAnswerOptions,
  MAX_QUESTION_NUMBER,
  splitBlocks,
  type KeyQuestion,
  type KeySection,
} from './answerKey';
import { getSubject } from './curriculum';
import type { ExamSection } from './resultValidation';

export const KEY_PROBLEM_CODES = [
  'wrong_question_count',
  'invalid_numbering',
  'invalid_answer',
  'invalid_booklet_number',
  'uneven_blocks',
] as const;

export interface KeyProblem {
  code: (typeof KEY_PROBLEM_CODES)[number];
  subjectId: string;
  questionNumber?: number;
  questionCount?: number;
  expectedCount?: number;
}

function findInvalidAnswer({ subjectId, questions }: KeySection): KeyQuestion | undefined {
  const options = listAnswerOptions(getSubject(subjectId).examType);
  return questions.find(({ answer, cancellation }) => (answer ? !options.includes(answer) : !cancellation));
}

/** The booklet B numbers of a block must be a permutation of its booklet A numbers. */
function findInvalidBookletNumber(block: KeyQuestion[]): KeyQuestion | undefined {
  const unusedNumbers = new Set<number | null>(block.map((question) => question.number));
  for (const question of block) {
    if (!unusedNumbers.has(question.bookletBNumber)) return question;
    unusedNumbers.delete(question.bookletBNumber);
  }
  return undefined;
}

function findQuestionProblem(section: KeySection): KeyProblem | null {
  const { subjectId, questions } = section;
  const firstNumber = questions[0]?.number ?? 1;
  const misnumbered = questions.find(
    ({ number }, index) => number !== firstNumber + index || number > MAX_QUESTION_NUMBER,
  );
  if (misnumbered) return { code: 'invalid_numbering', subjectId, questionNumber: misnumbered.number };
  const unanswered = findInvalidAnswer(section);
  if (unanswered) return { code: 'invalid_answer', subjectId, questionNumber: unanswered.number };
  const unmapped = hasBookletB(section) && splitBlocks(section).map(findInvalidBookletNumber).find(Boolean);
  return unmapped ? { code: 'invalid_booklet_number', subjectId, questionNumber: unmapped.number } : null;
}

/** Returns the first rule that `section` violates. The editor, the importer and the API share it. */
export function findKeyProblem(
  section: KeySection,
  examSections: ExamSection[],
  storedKey: KeySection[],
): KeyProblem | null {
  const { subjectId, hasAlternativeBlock } = section;
  const [mainBlock, alternativeBlock] = splitBlocks(section);
  const examSection = findBySubject(examSections, subjectId);
  const expectedCount = examSection ? countPrintedQuestions(examSection, storedKey) : 0;
  const scoredCount = countScoredQuestions(section);
  // An admin can shorten a section by its dropped questions before there is a key.
  const fitsShortenedSection = expectedCount === examSection?.questionCount && scoredCount === expectedCount;
  const hasExpectedCount = mainBlock.length === expectedCount || fitsShortenedSection;
  if (!hasExpectedCount || scoredCount === 0) {
    return { code: 'wrong_question_count', subjectId, questionCount: scoredCount, expectedCount };
  }
  const areBlocksEven =
    mainBlock.length === alternativeBlock.length &&
    countDroppedQuestions(mainBlock) === countDroppedQuestions(alternativeBlock);
  if (hasAlternativeBlock && !areBlocksEven) return { code: 'uneven_blocks', subjectId };
  return findQuestionProblem(section);
}

/** Leaves out the sections whose question count the admin has changed since the key was saved. */
export function selectUsableSections(storedKey: KeySection[], examSections: ExamSection[]): KeySection[] {
  return storedKey.filter((section) => !findKeyProblem(section, examSections, storedKey));
}
