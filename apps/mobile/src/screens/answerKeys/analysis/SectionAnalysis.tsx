import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionAnalysis } from '@netrota/core/api/answerSheets';
import { countQuestions, sumAnswerCounts } from '@netrota/core/domain/net';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { AnswerBar } from '../../../components/results/AnswerBar';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';
import { QuestionStatisticsRow } from './QuestionStatisticsRow';

const ORDERS = ['byNumber', 'hardestFirst'] as const;

export function SectionAnalysis({ section }: { section: QuestionAnalysis['sections'][number] }): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatPercent } = useFormatter();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byNumber');
  const { subjectId, questions, sheetCount } = section;
  const topics = useSubjectTopics(subjectId);
  const counts = sumAnswerCounts(questions);
  const scoredQuestions = questions.filter((question) => countQuestions(question) > 0);

  const header = (
    <>
      <Card variant="summary" gap="xs">
        <Row gap="sm" align="baseline" isWrapping>
          <AppText variant="display" color="onInverse">
            {formatPercent(calculateSuccessPercent(counts))}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {t('analysis.summary', { count: sheetCount })}
          </AppText>
        </Row>
        <AnswerBar counts={counts} />
      </Card>
      <SegmentedControl
        options={ORDERS.map((value) => ({ value, label: t(`analysis.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
    </>
  );
  return (
    <ScreenList
      key={subjectId}
      header={header}
      items={order === 'byNumber' ? questions : sortBySuccessRate(scoredQuestions)}
      getKey={({ number }) => String(number)}
      renderItem={(question) => (
        <QuestionStatisticsRow
          question={question}
          topic={topics.find(({ topicId }) => topicId === question.topicId)}
        />
      )}
    />
  );
}
