import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedQuiz } from '@netrota/core/api/quizSchemas';
import { countAnsweredQuestions } from '@netrota/core/domain/quizzes';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { useQuizDraft } from '../../../store/quizDraftStore';
import { QuizHeading } from '../QuizHeading';
import { ScoreBadge } from '../ScoreBadge';
import { useQuizCaption } from '../useQuizCaption';

export function PendingQuizCard({ quiz }: { quiz: AssignedQuiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const formatQuizCaption = useQuizCaption();
  const answeredCount = countAnsweredQuestions(useQuizDraft(quiz).answers);
  const actionLabel = t(answeredCount > 0 ? 'assigned.resume' : 'assigned.start');
  return (
    <Card variant="summary" gap="md">
      <Column gap="xs">
        <AppText variant="heading" color="onInverse">
          {quiz.title}
        </AppText>
        <AppText variant="caption" color="onInverseMuted">
          {formatQuizCaption(quiz)}
        </AppText>
        {answeredCount > 0 && (
          <AppText variant="label" color="highlight">
            {t('take.answeredCount', { answered: answeredCount, total: quiz.questionCount })}
          </AppText>
        )}
      </Column>
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${quiz.title}`}
        variant="accent"
        onPress={() => navigation.navigate('QuizTake', { quizId: quiz.id })}
      />
    </Card>
  );
}

/** An upcoming, submitted or missed quiz. */
export function AssignedQuizCard({ quiz }: { quiz: AssignedQuiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const isMissed = quiz.status === 'closed' && quiz.score === null;
  return (
    <Card onPress={() => navigation.navigate('QuizTake', { quizId: quiz.id })}>
      <QuizHeading
        quiz={quiz}
        trailing={
          isMissed ? (
            <Badge tone="neutral" label={t('assigned.missed')} />
          ) : (
            quiz.score !== null && <ScoreBadge score={quiz.score} />
          )
        }
      />
    </Card>
  );
}
