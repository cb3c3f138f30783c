import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { QueryView } from '../../../components/states/QueryView';
import { useDeleteQuiz, useQuizResults } from '../../../hooks/queries/useQuizzes';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { ExtendQuizFooter } from './ExtendQuizFooter';
import { QuizResultList } from './QuizResultList';

export function QuizResultsScreen({ route, navigation }: ScreenProps<'QuizResults'>): ReactNode {
  const { t } = useTranslation('quizzes');
  const { quizId } = route.params;
  const resultsQuery = useQuizResults(quizId);
  const deleteQuiz = useDeleteQuiz();

  function closeDeletedQuiz(): void {
    showToast(t('results.deleted'));
    navigation.goBack();
  }

  const deleteButton = resultsQuery.data && (
    <DeleteButton
      label={t('results.delete')}
      message={t('results.deleteMessage', { title: resultsQuery.data.title })}
      isBusy={deleteQuiz.isPending}
      onConfirm={() => deleteQuiz.mutate({ params: { quizId } }, { onSuccess: closeDeletedQuiz })}
    />
  );
  const header = (
    <StackHeader
      title={resultsQuery.data?.title ?? t('quiz')}
      subtitle={resultsQuery.data?.classNames.join(', ')}
      action={deleteButton}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={resultsQuery} skeleton={['summary', 'rows']}>
        {(results) => (
          <>
            <QuizResultList results={results} />
            {results.status === 'upcoming' && (
              <ScreenFooter>
                <Button
                  label={t('edit')}
                  icon={Pencil}
                  onPress={() => navigation.navigate('QuizBuilder', { quizId })}
                />
              </ScreenFooter>
            )}
            {results.status === 'open' && <ExtendQuizFooter quiz={results} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
