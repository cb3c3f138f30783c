import type { Question, QuestionContent } from '@netrota/core/api/quizQuestions';
import { Stack } from '../../navigation/routes';
import { QuestionFormScreen } from './bank/QuestionFormScreen';
import { QuizBuilderScreen } from './builder/QuizBuilderScreen';
import { QuizResultsScreen } from './results/QuizResultsScreen';
import { QuizTakeScreen } from './take/QuizTakeScreen';
import { StudentQuizzesScreen } from './take/StudentQuizzesScreen';

export type QuizzesTabParamList = {
  Questions: undefined;
  Quizzes: undefined;
};

export type QuizzesParamList = {
  /** Each new question is also sent to the builder at `builderRouteKey`, as its `createdQuestion`. */
  QuestionForm: { question?: Question; subjectId?: string; topicId?: string; builderRouteKey?: string };
  QuizBuilder: {
    quizId?: string;
    classId?: string;
    subjectId?: string;
    topicId?: string;
    createdQuestion?: QuestionContent;
  };
  QuizResults: { quizId: string };
  QuizTake: { quizId: string };
  StudentQuizzes: undefined;
};

export const quizzesScreens = (
  <Stack.Group>
    <Stack.Screen name="QuestionForm" component={QuestionFormScreen} />
    <Stack.Screen name="QuizBuilder" component={QuizBuilderScreen} />
    <Stack.Screen name="QuizResults" component={QuizResultsScreen} />
    <Stack.Screen name="QuizTake" component={QuizTakeScreen} />
    <Stack.Screen name="StudentQuizzes" component={StudentQuizzesScreen} />
  </Stack.Group>
);
