import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz, QuizAttempt } from '@netrota/core/api/quizSchemas';
import { countAnsweredQuestions, formatQuizTime } from '@netrota/core/domain/quizzes';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { AnswerBar } from '../../../components/results/AnswerBar';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuizDraft } from '../../../store/quizDraftStore';
import { joinDetails } from '../../../utils/joinDetails';
import { AnswerReview } from '../AnswerReview';

function ScoreCard({ attempt }: { attempt: QuizAttempt }): ReactNode {
  const { t } = useTranslation(['quizzes', 'results']);
  const formatter = useFormatter();
  const answeredCount = countAnsweredQuestions(attempt.answers);
  const counts = {
    correct: attempt.correctCount,
    wrong: answeredCount - attempt.correctCount,
    blank: attempt.answers.length - answeredCount,
  };
  return (
    <Card variant="summary" gap="sm">
      <AppText variant="caption" color="onInverseMuted">
        {joinDetails(
          t('outcome.score'),
          t('outcome.submittedAt', { time: formatQuizTime(attempt.submittedAt, formatter) }),
        )}
      </AppText>
      <Row gap="xs" align="baseline">
        <AppText variant="display" color="highlight">
          {formatter.formatNumber(attempt.score)}
        </AppText>
        <AppText variant="caption" color="onInverseMuted">
          / 100
        </AppText>
      </Row>
      <AnswerBar counts={counts} />
      <AppText variant="caption" color="onInverseMuted">
        {t('results:counts', counts)}
      </AppText>
    </Card>
  );
}

/** The score and the answers. Without an `attempt`, the quiz has closed and any unsent answers are shown. */
export function QuizOutcome({ quiz, attempt }: { quiz: Quiz; attempt: QuizAttempt | undefined }): ReactNode {
  const { t } = useTranslation('quizzes');
  const formatter = useFormatter();
  const draft = useQuizDraft(quiz);
  const { answers } = attempt ?? draft;
  const header = (
    <>
      {attempt ? <ScoreCard attempt={attempt} /> : <Notice tone="error" text={t('outcome.missed')} />}
      {quiz.status !== 'closed' && (
        <Notice
          tone="warning"
          text={t('outcome.reviewLater', { time: formatQuizTime(quiz.dueAt, formatter) })}
        />
      )}
      {attempt && <SectionHeader title={t('outcome.answers')} />}
    </>
  );
  return (
    <ScreenList
      items={quiz.questions}
      layout="cards"
      getKey={(question) => question.id}
      renderItem={(question, questionIndex) => (
        <AnswerReview
          question={question}
          questionIndex={questionIndex}
          answer={answers[questionIndex] ?? null}
        />
      )}
      header={header}
    />
  );
}
