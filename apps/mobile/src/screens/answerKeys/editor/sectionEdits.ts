import {
  resizeQuestions,
  shiftQuestionNumbers,
  splitBlocks,
  type AnswerOption,
  type KeyQuestion,
  type KeySection,
} from '@netrota/core/domain/answerKey';

const NO_ANSWER = '-';

export interface SectionEditorProps {
  section: KeySection;
  onChange: (section: KeySection) => void;
}

export function changeQuestion(
  section: KeySection,
  number: number,
  fields: Partial<KeyQuestion>,
): KeySection {
  const questions = section.questions.map((question) =>
    question.number === number ? { ...question, ...fields } : question,
  );
  return { ...section, questions };
}

/** The answers as one word, with a dash for each gap: `AC-D`. */
export function formatAnswerText({ questions }: KeySection): string {
  return questions
    .map(({ answer }) => answer ?? ' ')
    .join('')
    .trimEnd()
    .replaceAll(' ', NO_ANSWER);
}

/** Spaces, digits and punctuation are skipped. Any other letter leaves a gap, so later answers keep their position. */
export function applyAnswerText(section: KeySection, text: string, options: AnswerOption[]): KeySection {
  const letters = text.toUpperCase().replace(/\d+\s*-?|[^\p{L}-]/gu, '');
  const questions = section.questions.map((question, index) => ({
    ...question,
    answer: options.find((option) => option === letters[index]) ?? null,
  }));
  return { ...section, questions };
}

export function setFirstNumber(section: KeySection, firstNumber: number): KeySection {
  const shift = firstNumber - (section.questions[0]?.number ?? 1);
  return {
    ...section,
    questions: section.questions.map((question) => shiftQuestionNumbers(question, shift)),
  };
}

export function setAlternativeBlock(section: KeySection, hasAlternativeBlock: boolean): KeySection {
  const [mainBlock] = splitBlocks(section);
  const questions = hasAlternativeBlock ? resizeQuestions(mainBlock, 2 * mainBlock.length) : mainBlock;
  return { ...section, hasAlternativeBlock, questions };
}
