import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countAnsweredQuestions } from '@netrota/core/domain/quizzes';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import type { AttemptMutation } from '../../../hooks/queries/useQuizzes';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { getErrorText } from '../../../i18n/errorText';
import type { QuizDraft } from '../../../store/quizDraftStore';
import { AnswerGrid } from './AnswerGrid';

interface QuizRunnerFooterProps {
  draft: QuizDraft;
  isLocked: boolean;
  submission: AttemptMutation;
  onOpenQuestion: (questionIndex: number) => void;
}

export function QuizRunnerFooter({
  draft,
  isLocked,
  submission,
  onOpenQuestion,
}: QuizRunnerFooterProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const overviewSheet = useDisclosure();
  const confirmSheet = useDisclosure();
  const { answers, questionIndex } = draft;
  const isAnswered = answers[questionIndex] !== null;
  const isLastQuestion = questionIndex === answers.length - 1;
  // It stays true after a failed submission, so that the button that retries it is on screen.
  const isSubmitting = !submission.isIdle && !isLocked;
  const unansweredCount = answers.length - countAnsweredQuestions(answers);

  function askToSubmit(): void {
    overviewSheet.onClose();
    confirmSheet.onOpen();
  }

  const finishButton = (
    <Button
      label={t('take.finish')}
      isBusy={submission.isPending}
      isDisabled={isLocked}
      onPress={askToSubmit}
    />
  );
  const nextButton = (
    <Button
      label={t(isAnswered ? 'take.next' : 'take.skip')}
      variant={isAnswered ? 'primary' : 'secondary'}
      onPress={() => onOpenQuestion(questionIndex + 1)}
    />
  );
  return (
    <ScreenFooter>
      {isLocked && <Notice tone="error" text={t('errors.deadline_passed')} />}
      {!isLocked && submission.error && (
        <Notice tone="error" text={`${getErrorText(submission.error)} ${t('take.answersKept')}`} />
      )}
      <Row gap="sm">
        <IconButton
          variant="muted"
          icon={ChevronLeft}
          accessibilityLabel={t('take.previous')}
          isDisabled={questionIndex === 0}
          onPress={() => onOpenQuestion(questionIndex - 1)}
        />
        <IconButton
          variant="muted"
          icon={LayoutGrid}
          accessibilityLabel={t('take.overview')}
          onPress={overviewSheet.onOpen}
        />
        <Column isFlexible>{isLastQuestion || isSubmitting ? finishButton : nextButton}</Column>
      </Row>
      <Sheet {...overviewSheet} title={t('take.overview')} footer={finishButton}>
        <AnswerGrid
          draft={draft}
          onOpenQuestion={(newIndex) => {
            overviewSheet.onClose();
            onOpenQuestion(newIndex);
          }}
        />
      </Sheet>
      <ConfirmSheet
        {...confirmSheet}
        title={t('take.confirmTitle')}
        message={
          unansweredCount > 0
            ? t('take.confirmUnanswered', { count: unansweredCount })
            : t('take.confirmComplete')
        }
        confirmLabel={t('take.submit')}
        onConfirm={() => submission.mutate(answers)}
      />
    </ScreenFooter>
  );
}
