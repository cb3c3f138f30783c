import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { QueryView } from '../../../components/states/QueryView';
import { useAnswerKey } from '../../../hooks/queries/useAnswerKeys';
import { useExam } from '../../../hooks/queries/useExams';
import type { ScreenProps } from '../../../navigation/routes';
import { KeyEditor } from './KeyEditor';

export function AnswerKeyScreen({ route }: ScreenProps<'AnswerKey'>): ReactNode {
  const { t } = useTranslation('answerKeys');
  const examQuery = useExam(route.params.examId);
  const keyQuery = useAnswerKey(route.params.examId);
  return (
    <Screen header={<StackHeader title={t('title')} subtitle={examQuery.data?.title} />}>
      <QueryView query={examQuery} skeleton={['tiles', 'rows']}>
        {(exam) => (
          <QueryView query={keyQuery} skeleton={['tiles', 'rows']}>
            {/* An import replaces the stored key, which discards the edits of the previous one. */}
            {({ sections }) => <KeyEditor key={JSON.stringify(sections)} exam={exam} storedKey={sections} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
