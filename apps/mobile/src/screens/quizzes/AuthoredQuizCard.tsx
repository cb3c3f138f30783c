import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthoredQuiz } from '@netrota/core/api/quizSchemas';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { ProgressBar } from '../../components/charts/Bars';
import { Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { getStrengthTone } from '../../theme/strengthAppearance';
import { joinDetails } from '../../utils/joinDetails';
import { QuizHeading } from './QuizHeading';

export function AuthoredQuizCard({ quiz }: { quiz: AuthoredQuiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { assigneeCount, attemptCount, averageScore } = quiz;
  const isUpcoming = quiz.status === 'upcoming';
  const participationText = isUpcoming
    ? t('studentCount', { count: assigneeCount })
    : t('authored.submittedCount', { submitted: attemptCount, total: assigneeCount });
  return (
    <Card gap="md" onPress={() => navigation.navigate('QuizResults', { quizId: quiz.id })}>
      <QuizHeading quiz={quiz} />
      {isUpcoming ? (
        <Divider />
      ) : (
        <ProgressBar percent={calculatePercent(attemptCount, assigneeCount)} color="successBar" />
      )}
      <Row gap="sm">
        <AppText variant="label" color="onSurfaceMuted" isFlexible>
          {joinDetails(quiz.classNames.join(', '), participationText)}
        </AppText>
        {averageScore !== null && (
          <Badge
            label={t('authored.averageScore', { score: formatNumber(averageScore) })}
            tone={getStrengthTone(averageScore)}
          />
        )}
      </Row>
    </Card>
  );
}
