import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '@netrota/core/api/quizSchemas';
import { getQuizStatus } from '@netrota/core/domain/quizzes';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useQuiz, useSubmitAttempt } from '../../../hooks/queries/useQuizzes';
import type { ScreenProps } from '../../../navigation/routes';
import { hasErrorCode } from '../../../services/RequestError';
import { useQuizCaption } from '../useQuizCaption';
import { Countdown } from './Countdown';
import { QuizOutcome } from './QuizOutcome';
import { QuizRunner } from './QuizRunner';
import { useServerClock } from './useServerClock';

interface QuizContentProps {
  quiz: Quiz;
  quizQuery: ReturnType<typeof useQuiz>;
}

function QuizContent({ quiz, quizQuery: { dataUpdatedAt, refetch } }: QuizContentProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const formatQuizCaption = useQuizCaption();
  const submission = useSubmitAttempt(quiz.id);
  const clockOffsetMs = Date.parse(quiz.serverTime) - dataUpdatedAt;
  const currentStatus = useServerClock(clockOffsetMs, (serverTime) => getQuizStatus(quiz, serverTime));

  // The server releases the questions at opensAt, and the correct answers at dueAt.
  useEffect(() => {
    if (currentStatus !== quiz.status) void refetch();
  }, [currentStatus, quiz.status, refetch]);

  const attempt = quiz.attempt ?? submission.data;
  if (attempt || quiz.status === 'closed') return <QuizOutcome quiz={quiz} attempt={attempt} />;
  if (quiz.status === 'open') {
    const isLocked = currentStatus === 'closed' || hasErrorCode(submission.error, 'deadline_passed');
    return (
      <QuizRunner quiz={quiz} clockOffsetMs={clockOffsetMs} isLocked={isLocked} submission={submission} />
    );
  }
  return (
    <ScreenScroll>
      <EmptyState icon={CalendarClock} title={t('take.upcomingTitle')} message={t('take.upcomingMessage')} />
      <Card>
        <Column gap="sm" align="center">
          <AppText variant="rowTitle" align="center">
            {formatQuizCaption(quiz)}
          </AppText>
          <Countdown endsAt={quiz.opensAt} clockOffsetMs={clockOffsetMs} />
        </Column>
      </Card>
    </ScreenScroll>
  );
}

/** A student's quiz in every state: upcoming, open, submitted or closed. */
export function QuizTakeScreen({ route }: ScreenProps<'QuizTake'>): ReactNode {
  const { t } = useTranslation('quizzes');
  const quizQuery = useQuiz(route.params.quizId);
  return (
    <Screen header={<StackHeader title={quizQuery.data?.title ?? t('quiz')} />}>
      <QueryView query={quizQuery} skeleton={['chart']}>
        {(quiz) => <QuizContent key={quiz.id} quiz={quiz} quizQuery={quizQuery} />}
      </QueryView>
    </Screen>
  );
}
