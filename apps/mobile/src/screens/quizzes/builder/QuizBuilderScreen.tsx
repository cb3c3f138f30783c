import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { useQuizBuilderSource } from '../../../hooks/queries/useQuizBuilderSource';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { QuizEditor } from './QuizEditor';
import { createEmptyQuizValues } from './quizForm';

const SUGGESTED_QUESTION_COUNT = 10;

/** Edits the quiz `quizId`, or starts a new one for `classId` from the newest questions of `topicId`. */
export function QuizBuilderScreen({ route }: ScreenProps<'QuizBuilder'>): ReactNode {
  const { t } = useTranslation('quizzes');
  const { formatTopic } = useFormatter();
  const today = useToday();
  const { quizId, classId, topicId } = route.params;
  const sourceQuery = useQuizBuilderSource({ quizId, topicId });

  if (!sourceQuery.data) {
    return (
      <Screen header={<StackHeader title={t(quizId ? 'edit' : 'create')} />}>
        <QueryView query={sourceQuery} skeleton={['rows']}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const { classes, quiz, topic, topicQuestions } = sourceQuery.data;
  const classStudents = classes.find(({ id }) => id === classId)?.students ?? [];
  const initialValues = quiz ?? {
    ...createEmptyQuizValues(today),
    title: topic ? t('builder.suggestedTitle', { topic: formatTopic(topic) }) : '',
    questions: topicQuestions.slice(0, SUGGESTED_QUESTION_COUNT),
    assigneeIds: classStudents.map((student) => student.id),
  };
  return (
    <QuizEditor
      quizId={quizId}
      classes={classes}
      initialValues={initialValues}
      initialFilter={{ subjectId: topic?.subjectId ?? route.params.subjectId, topicId: topic?.topicId }}
      createdQuestion={route.params.createdQuestion}
    />
  );
}
