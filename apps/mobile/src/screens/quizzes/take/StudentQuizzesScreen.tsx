import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedQuiz } from '@netrota/core/api/quizSchemas';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useAssignedQuizzes } from '../../../hooks/queries/useQuizzes';
import { AssignedQuizCard, PendingQuizCard } from './AssignedQuizCards';

/** The server orders the quizzes by these groups. */
function getGroup({ status, score }: AssignedQuiz): 'pending' | 'upcoming' | 'finished' {
  if (status === 'upcoming') return 'upcoming';
  return status === 'open' && score === null ? 'pending' : 'finished';
}

export function StudentQuizzesScreen(): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const quizzesQuery = useAssignedQuizzes();

  function renderQuiz(quiz: AssignedQuiz, previousQuiz: AssignedQuiz | undefined): ReactNode {
    const group = getGroup(quiz);
    const startsGroup = !previousQuiz || getGroup(previousQuiz) !== group;
    return (
      <Column gap="md">
        {startsGroup && <SectionHeader title={t(`assigned.groups.${group}`)} />}
        {group === 'pending' ? <PendingQuizCard quiz={quiz} /> : <AssignedQuizCard quiz={quiz} />}
      </Column>
    );
  }

  return (
    <Screen header={<StackHeader title={t('common:tabs.quizzes')} />}>
      <QueryView query={quizzesQuery} skeleton={['summary', 'rows']}>
        {(quizzes) => (
          <ScreenList
            items={quizzes}
            layout="cards"
            getKey={(quiz) => quiz.id}
            renderItem={(quiz, index) => renderQuiz(quiz, quizzes[index - 1])}
            empty={
              <EmptyState
                icon={ListChecks}
                title={t('assigned.emptyTitle')}
                message={t('assigned.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
