export type AnswerKeysParamList = {
  AnswerKey: { examId: string };
};

export const answerKeysScreens = null;
