import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthoredQuiz } from '@netrota/core/api/quizSchemas';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { SummaryFigure } from '../../../components/SummaryFigure';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuizCaption } from '../useQuizCaption';

export function QuizResultSummary({ quiz }: { quiz: AuthoredQuiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const { formatNumber } = useFormatter();
  const formatQuizCaption = useQuizCaption();
  const participation = (
    <Row gap="xs" align="baseline">
      <AppText variant="display" color="onInverse">
        {quiz.attemptCount}
      </AppText>
      <AppText variant="caption" color="onInverseMuted">
        {t('results.submitted', { total: quiz.assigneeCount })}
      </AppText>
    </Row>
  );
  return (
    <Card variant="summary" gap="xs">
      <AppText variant="caption" color="onInverseMuted">
        {formatQuizCaption(quiz)}
      </AppText>
      <Row justify="space-between" isWrapping>
        {quiz.status === 'upcoming' ? (
          <AppText variant="figure" color="onInverse">
            {t('studentCount', { count: quiz.assigneeCount })}
          </AppText>
        ) : (
          participation
        )}
        {quiz.averageScore !== null && (
          <SummaryFigure value={formatNumber(quiz.averageScore)} label={t('results.averageScore')} />
        )}
      </Row>
    </Card>
  );
}
