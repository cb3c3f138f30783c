import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicHistoryEntry } from '@netrota/core/api/results';
import { sumAnswerCounts } from '@netrota/core/domain/net';
import { calculateSuccessPercent, getStrengthLevel } from '@netrota/core/domain/successRate';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { STRENGTH_APPEARANCES } from '../../theme/strengthAppearance';
import { getSubjectAppearance } from '../../theme/subjectAppearance';

export function HistoryChartCard({
  entries,
  subjectId,
}: {
  entries: TopicHistoryEntry[];
  subjectId: string;
}): ReactNode {
  const { t } = useTranslation('results');
  const { formatDate, formatPercent } = useFormatter();
  const counts = sumAnswerCounts(entries);
  const percent = calculateSuccessPercent(counts);
  const level = getStrengthLevel(percent);
  const points = entries
    .map((entry) => ({
      value: calculateSuccessPercent(entry),
      axisLabel: formatDate(entry.date, 'short'),
      title: entry.title,
    }))
    .reverse();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="caption">{t('history.successRate')}</AppText>
          <AppText variant="figure">{formatPercent(percent)}</AppText>
          <AppText variant="caption">{t('counts', { ...counts })}</AppText>
        </Column>
        <Badge {...STRENGTH_APPEARANCES[level]} label={t(`strength.levels.${level}`)} />
      </Row>
      <LineChart
        points={points}
        maxValue={100}
        color={getSubjectAppearance(subjectId).color}
        formatValue={formatPercent}
      />
    </Card>
  );
}
