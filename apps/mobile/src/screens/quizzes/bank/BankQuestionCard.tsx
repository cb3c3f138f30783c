import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@netrota/core/api/quizQuestions';
import { IconButton } from '../../../components/IconButton';
import { useUser } from '../../../hooks/useUser';
import { QuestionSummary } from './QuestionSummary';

export function BankQuestionCard({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const editButton = question.authorId === useUser().id && (
    <IconButton
      variant="muted"
      icon={Pencil}
      accessibilityLabel={t('question.edit')}
      onPress={() => navigation.navigate('QuestionForm', { question })}
    />
  );
  return <QuestionSummary question={question} trailing={editButton} />;
}
