import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizSummary } from '@netrota/core/api/quizzes';
import { StatTile } from '../../components/StatTile';

export function PendingQuizzesTile({ summary }: { summary: QuizSummary }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  return (
    <StatTile
      icon={ListChecks}
      color="violet"
      value={String(summary.pendingCount)}
      label={t('pending')}
      onPress={() => navigation.navigate('StudentQuizzes')}
    />
  );
}
