import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Question, QuestionFilter } from '@netrota/core/api/quizQuestions';
import { MAX_QUIZ_QUESTION_COUNT } from '@netrota/core/domain/quizzes';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { PressableScale } from '../../../components/PressableScale';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { showToast } from '../../../utils/toast';
import { QuestionList } from '../bank/QuestionList';
import { QuestionSummary } from '../bank/QuestionSummary';
import { quizFormSchema, type QuizForm } from './quizForm';

interface QuestionStepProps {
  form: QuizForm;
  filter: QuestionFilter;
  onCreate: () => void;
  onContinue: () => void;
}

export function QuestionStep({ form, filter, onCreate, onContinue }: QuestionStepProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { field } = useController({ control: form.control, name: 'questions' });
  const questions = field.value;
  const isSelected = (question: Question): boolean => questions.some(({ id }) => id === question.id);

  function toggleQuestion(question: Question): void {
    if (isSelected(question)) field.onChange(questions.filter(({ id }) => id !== question.id));
    else if (questions.length < MAX_QUIZ_QUESTION_COUNT) field.onChange([...questions, question]);
    else showToast(t('builder.questionLimit', { max: MAX_QUIZ_QUESTION_COUNT }), 'error');
  }

  return (
    <>
      <QuestionList
        filter={filter}
        onCreate={onCreate}
        header={
          <Button
            label={t('builder.writeQuestion')}
            variant="secondary"
            icon={Plus}
            isCompact
            onPress={onCreate}
          />
        }
        renderQuestion={(question) => (
          <PressableScale
            role="checkbox"
            aria-checked={isSelected(question)}
            onPress={() => toggleQuestion(question)}
          >
            <QuestionSummary question={question} trailing={<CheckMark isChecked={isSelected(question)} />} />
          </PressableScale>
        )}
      />
      <ScreenFooter
        note={t('builder.selectionNote', { count: questions.length, max: MAX_QUIZ_QUESTION_COUNT })}
      >
        <Button
          label={t('builder.continue')}
          isDisabled={!quizFormSchema.shape.questions.safeParse(questions).success}
          onPress={onContinue}
        />
      </ScreenFooter>
    </>
  );
}
