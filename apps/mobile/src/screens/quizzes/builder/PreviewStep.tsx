import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionContent } from '@netrota/core/api/quizQuestions';
import { formatQuizTime } from '@netrota/core/domain/quizzes';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { OptionRow } from '../OptionRow';
import { QuestionCard } from '../QuestionCard';
import type { QuizForm } from './quizForm';

function PreviewSummary({ form }: { form: QuizForm }): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const formatter = useFormatter();
  const { questions, assigneeIds, opensAt, dueAt } = form.getValues();
  const times = [
    { label: t('builder.opensAt'), text: opensAt ? formatQuizTime(opensAt, formatter) : t('builder.now') },
    { label: t('builder.dueAt'), text: formatQuizTime(dueAt, formatter) },
  ];
  return (
    <Card variant="summary" gap="md">
      <AppText variant="title" color="onInverse">
        {joinDetails(
          t('common:questionCount', { count: questions.length }),
          t('studentCount', { count: assigneeIds.length }),
        )}
      </AppText>
      <Row gap="md" align="flex-start">
        {times.map(({ label, text }) => (
          <Column key={label} isFlexible>
            <AppText variant="caption" color="onInverseMuted">
              {label}
            </AppText>
            <AppText variant="heading" color="highlight">
              {text}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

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
