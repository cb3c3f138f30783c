export type QuizzesTabParamList = {
  Questions: undefined;
  Quizzes: undefined;
};

export type QuizzesParamList = {
  StudentQuizzes: undefined;
  QuizTake: { quizId: string };
  QuizBuilder: { quizId?: string; classId?: string; subjectId?: string; topicId?: string };
};

export const quizzesScreens = null;
