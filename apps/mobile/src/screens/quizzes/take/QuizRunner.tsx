import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '@netrota/core/api/quizSchemas';
import { getOptionLetter } from '@netrota/core/domain/questions';
import { countAnsweredQuestions, type QuizAnswer } from '@netrota/core/domain/quizzes';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/Bars';
import { Column, Row } from '../../../components/Layout';
import { PressableScale } from '../../../components/PressableScale';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import type { AttemptMutation } from '../../../hooks/queries/useQuizzes';
import { saveQuizDraft, useQuizDraft } from '../../../store/quizDraftStore';
import { OptionRow } from '../OptionRow';
import { QuestionCard } from '../QuestionCard';
import { Countdown } from './Countdown';
import { QuizRunnerFooter } from './QuizRunnerFooter';

interface QuizRunnerProps {
  quiz: Quiz;
  clockOffsetMs: number;
  /** The due time has passed. */
  isLocked: boolean;
  submission: AttemptMutation;
}

/** Shows one question at a time. Every answer and move is saved on the phone. */
export function QuizRunner({ quiz, clockOffsetMs, isLocked, submission }: QuizRunnerProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const draft = useQuizDraft(quiz);
  const { answers, questionIndex } = draft;
  const question = quiz.questions[questionIndex];
  const answer = answers[questionIndex];
  const answeredCount = countAnsweredQuestions(answers);
  const isReadOnly = isLocked || submission.isPending;

  function setAnswer(newAnswer: QuizAnswer): void {
    saveQuizDraft(quiz.id, {
      questionIndex,
      answers: answers.map((oldAnswer, index) => (index === questionIndex ? newAnswer : oldAnswer)),
    });
  }

  function openQuestion(newIndex: number): void {
    if (!isReadOnly) submission.reset();
    saveQuizDraft(quiz.id, { answers, questionIndex: newIndex });
  }

  return (
    <>
      {/* The key starts each question at the top of the screen. */}
      <ScreenScroll key={questionIndex}>
        <Card gap="md">
          <Row gap="sm" justify="space-between" isWrapping>
            <AppText variant="label">
              {t('take.answeredCount', { answered: answeredCount, total: quiz.questionCount })}
            </AppText>
            {!isLocked && <Countdown endsAt={quiz.dueAt} clockOffsetMs={clockOffsetMs} />}
          </Row>
          <ProgressBar percent={calculatePercent(answeredCount, quiz.questionCount)} color="primary" />
        </Card>
        {question && (
          <QuestionCard questionIndex={questionIndex} stem={question.stem}>
            <Column role="radiogroup" gap="sm">
              {question.options.map((text, optionIndex) => (
                <PressableScale
                  key={optionIndex}
                  role="radio"
                  aria-label={`${getOptionLetter(optionIndex)}) ${text}`}
                  aria-checked={optionIndex === answer}
                  disabled={isReadOnly}
                  onPress={() => setAnswer(optionIndex)}
                >
                  <OptionRow
                    optionIndex={optionIndex}
                    text={text}
                    state={optionIndex === answer ? 'selected' : 'plain'}
                  />
                </PressableScale>
              ))}
            </Column>
          </QuestionCard>
        )}
        {answer !== null && !isReadOnly && (
          <Button
            label={t('take.clearAnswer')}
            variant="text"
            icon={Eraser}
            isCompact
            onPress={() => setAnswer(null)}
          />
        )}
      </ScreenScroll>
      <QuizRunnerFooter
        draft={draft}
        isLocked={isLocked}
        submission={submission}
        onOpenQuestion={openQuestion}
      />
    </>
  );
}
