import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizQuestion } from '@netrota/core/api/quizSchemas';
import type { QuizAnswer } from '@netrota/core/domain/quizzes';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { OptionRow, type OptionState } from './OptionRow';
import { QuestionCard } from './QuestionCard';

const VERDICT_TONES = { correct: 'success', wrong: 'error', blank: 'neutral' } as const;

interface AnswerReviewProps {
  question: QuizQuestion;
  questionIndex: number;
  answer: QuizAnswer;
}

/** `null` while the correct answer is hidden. */
function getVerdict(answer: QuizAnswer, correctIndex: number | undefined): keyof typeof VERDICT_TONES | null {
  if (answer === null) return 'blank';
  if (correctIndex === undefined) return null;
  return answer === correctIndex ? 'correct' : 'wrong';
}

/** A student's answer to one question, beside the correct answer if it is known. */
export function AnswerReview({ question, questionIndex, answer }: AnswerReviewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const verdict = getVerdict(answer, question.correctIndex);

  function getOptionState(optionIndex: number): OptionState {
    if (optionIndex === question.correctIndex) return 'correct';
    if (optionIndex !== answer) return 'plain';
    return verdict === 'wrong' ? 'wrong' : 'selected';
  }

  return (
    <QuestionCard
      questionIndex={questionIndex}
      stem={question.stem}
      trailing={verdict && <Badge label={t(`review.${verdict}`)} tone={VERDICT_TONES[verdict]} />}
    >
      {question.options.map((text, optionIndex) => (
        <OptionRow
          key={optionIndex}
          optionIndex={optionIndex}
          text={text}
          state={getOptionState(optionIndex)}
        >
          {optionIndex === answer && <AppText variant="badge">{t('review.selectedAnswer')}</AppText>}
        </OptionRow>
      ))}
    </QuestionCard>
  );
}
