import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionContent } from '@netrota/core/api/quizQuestions';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { OptionRow } from '../OptionRow';
import { QuestionCard } from '../QuestionCard';
import type { QuizForm } from './quizForm';
import { PreviewSummary } from './PreviewSummary';

export function PreviewStep({
  form,
  submitAction,
}: {
  form: QuizForm;
  submitAction: ButtonProps;
}): ReactNode {
  const { t } = useTranslation('quizzes');
  const { field } = useController({ control: form.control, name: 'questions' });
  const questions = field.value;

  function renderQuestion(question: QuestionContent, questionIndex: number): ReactNode {
    const labelValues = { number: questionIndex + 1 };
    const otherQuestions = questions.filter(({ id }) => id !== question.id);
    const moveQuestion = (newIndex: number): void =>
      field.onChange([...otherQuestions.slice(0, newIndex), question, ...otherQuestions.slice(newIndex)]);
    const controls = otherQuestions.length > 0 && (
      <>
        <IconButton
          variant="muted"
          icon={ArrowUp}
          accessibilityLabel={t('builder.moveUp', labelValues)}
          isDisabled={questionIndex === 0}
          onPress={() => moveQuestion(questionIndex - 1)}
        />
        <IconButton
          variant="muted"
          icon={ArrowDown}
          accessibilityLabel={t('builder.moveDown', labelValues)}
          isDisabled={questionIndex === otherQuestions.length}
          onPress={() => moveQuestion(questionIndex + 1)}
        />
        <IconButton
          variant="muted"
          icon={X}
          accessibilityLabel={t('builder.removeQuestion', labelValues)}
          onPress={() => field.onChange(otherQuestions)}
        />
      </>
    );
    return (
      <QuestionCard questionIndex={questionIndex} stem={question.stem} trailing={controls}>
        {question.options.map((text, optionIndex) => (
          <OptionRow
            key={optionIndex}
            optionIndex={optionIndex}
            text={text}
            state={optionIndex === question.correctIndex ? 'correct' : 'plain'}
          />
        ))}
      </QuestionCard>
    );
  }

  return (
    <>
      <ScreenList
        items={questions}
        layout="cards"
        getKey={(question) => question.id}
        renderItem={renderQuestion}
        header={<PreviewSummary form={form} />}
      />
      <ScreenFooter note={t('builder.assignNote')}>
        <Button {...submitAction} />
      </ScreenFooter>
    </>
  );
}
