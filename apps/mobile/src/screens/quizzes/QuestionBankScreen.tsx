import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionFilter } from '@netrota/core/api/quizQuestions';
import { TabHeader } from '../../components/headers/TabHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { BankQuestionCard } from './bank/BankQuestionCard';
import { QuestionFilterBar } from './bank/QuestionFilterBar';
import { QuestionList } from './bank/QuestionList';

export function QuestionBankScreen(): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<QuestionFilter>({});
  const openQuestionForm = (): void =>
    navigation.navigate('QuestionForm', { subjectId: filter.subjectId, topicId: filter.topicId });

  const header = (
    <>
      <TabHeader
        title={t('bank.title')}
        action={
          <IconButton
            variant="primary"
            icon={Plus}
            accessibilityLabel={t('question.create')}
            onPress={openQuestionForm}
          />
        }
      />
      <QuestionFilterBar filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Screen header={header}>
      <QuestionList
        filter={filter}
        onCreate={openQuestionForm}
        renderQuestion={(question) => <BankQuestionCard question={question} />}
      />
    </Screen>
  );
}
