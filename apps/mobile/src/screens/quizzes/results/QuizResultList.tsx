import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizResults } from '@netrota/core/api/quizSchemas';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { AssigneeList } from './AssigneeList';
import { QuestionResultCard } from './QuestionResultCard';
import { QuizResultSummary } from './QuizResultSummary';

const SEGMENTS = ['questions', 'scores', 'missing'] as const;

export function QuizResultList({ results }: { results: QuizResults }): ReactNode {
  const { t } = useTranslation('quizzes');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('questions');
  const { attemptCount } = results;
  const header = (
    <>
      <QuizResultSummary quiz={results} />
      {results.status !== 'upcoming' && (
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`results.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      )}
      {segment === 'questions' && attemptCount > 0 && (
        <SectionHeader title={t('results.distribution')} detail={t('results.hardestFirst')} />
      )}
    </>
  );
  if (segment !== 'questions')
    return <AssigneeList results={results} hasSubmitted={segment === 'scores'} header={header} />;

  const questions = results.questions
    .map((question, questionIndex) => ({ question, questionIndex }))
    .sort((left, right) => left.question.correctPercent - right.question.correctPercent);
  return (
    <ScreenList
      items={questions}
      layout="cards"
      getKey={({ question }) => question.id}
      renderItem={(item) => <QuestionResultCard {...item} attemptCount={attemptCount} />}
      header={header}
    />
  );
}
