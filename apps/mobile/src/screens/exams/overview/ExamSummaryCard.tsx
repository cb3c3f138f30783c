import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exam } from '@netrota/core/api/exams';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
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
          <Column align="flex-end">
            <AppText variant="heading" color="highlight">
              {formatNet(exam.averageNet)}
            </AppText>
            <AppText variant="caption" color="onInverseMuted">
              {t('detail.averageNet')}
            </AppText>
          </Column>
        )}
      </Row>
    </Card>
  );
}
