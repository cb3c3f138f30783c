import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QUIZ_STATUSES, type QuizStatus } from '@netrota/core/domain/quizzes';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useAuthoredQuizzes } from '../../hooks/queries/useQuizzes';
import { AuthoredQuizCard } from './AuthoredQuizCard';

export function QuizListScreen(): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const navigation = useNavigation();
  const [status, setStatus] = useState<QuizStatus>('open');
  const quizzesQuery = useAuthoredQuizzes(status);
  const createAction = { icon: Plus, onPress: () => navigation.navigate('QuizBuilder', {}) };

  const header = (
    <>
      <TabHeader
        title={t('common:tabs.quizzes')}
        action={<IconButton {...createAction} variant="primary" accessibilityLabel={t('create')} />}
      />
      <SegmentedControl
        options={QUIZ_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={ListChecks}
      title={t(`authored.emptyTitle.${status}`)}
      message={t('authored.emptyMessage')}
      action={{ ...createAction, label: t('create') }}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={quizzesQuery} skeleton={['rows']}>
        {(quizzes) => (
          <ScreenList
            key={status}
            items={quizzes}
            layout="cards"
            getKey={(quiz) => quiz.id}
            renderItem={(quiz) => <AuthoredQuizCard quiz={quiz} />}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
