export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 5;

/** The `correctIndex` of a question that is being written and has no marked option. */
export const NO_CORRECT_INDEX = -1;

interface QuestionOptions {
  options: string[];
  correctIndex: number;
}

/** `A` for index 0. */
export function getOptionLetter(optionIndex: number): string {
  return 'ABCDE'.charAt(optionIndex);
}

/** The correct option stays marked. If it is the removed one, no option is marked. */
export function removeOption(
  { options, correctIndex }: QuestionOptions,
  removedIndex: number,
): QuestionOptions {
  const remainingOptions = options.filter((_, index) => index !== removedIndex);
  if (removedIndex === correctIndex) return { options: remainingOptions, correctIndex: NO_CORRECT_INDEX };
  return {
    options: remainingOptions,
    correctIndex: removedIndex < correctIndex ? correctIndex - 1 : correctIndex,
  };
}
