import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { SummaryFigure } from '../../../components/SummaryFigure';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { ExamStatusBadge } from '../ExamRow';

export function ExamSummaryCard({
  exam,
  participantCount,
}: {
  exam: Exam;
  participantCount: number;
}): ReactNode {
  const { t } = useTranslation('exams');
  const { formatDate, formatNet } = useFormatter();
  return (
    <Card variant="summary" gap="xs">
      <Row gap="sm">
        <AppText variant="caption" color="onInverseMuted" isFlexible>
          {joinDetails(exam.type, formatDate(exam.date, 'long'), exam.publisher)}
        </AppText>
        <ExamStatusBadge exam={exam} />
      </Row>
      <Row justify="space-between" isWrapping>
        <Row gap="xs" align="baseline">
          <AppText variant="display" color="onInverse">
            {exam.resultCount}
          </AppText>
          <AppText
            variant="caption"
            color="onInverseMuted"
          >{`/ ${t('resultCount', { count: participantCount })}`}</AppText>
        </Row>
        {exam.averageNet !== null && (
          <SummaryFigure value={formatNet(exam.averageNet)} label={t('detail.averageNet')} />
        )}
      </Row>
    </Card>
  );
}
