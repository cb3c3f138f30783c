import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import type { NetPoint, NetSeries, ProgressReport } from '@netrota/core/api/results';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LineChart } from '../charts/LineChart';
import { Column, Row } from '../Layout';
import { ChangeBadge } from './ChangeBadge';

export interface ReferenceSeries {
  label: string;
  getNet: (point: NetPoint) => number | null;
}

interface NetChartCardProps {
  title?: string;
  series: NetSeries;
  exams: ProgressReport['exams'];
  color: ColorName;
  /** Names the solid line in the legend. */
  seriesLabel: string;
  /** The dashed line; defaults to the class average. */
  reference?: ReferenceSeries;
}

function LegendItem({
  label,
  color,
  isDashed,
}: {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <Svg aria-hidden width={14} height={4}>
        <Line
          x1={0}
          x2={14}
          y1={2}
          y2={2}
          stroke={colors[color]}
          strokeWidth={isDashed ? 2 : 3}
          strokeDasharray={isDashed ? '5 4' : undefined}
        />
      </Svg>
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

/** The average net, the trend and the chart of one series. */
export function NetChartCard({
  title,
  series,
  exams,
  color,
  seriesLabel,
  reference,
}: NetChartCardProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatDate } = useFormatter();
  if (series.averageNet === null) return null;
  const maxNet = Math.max(...series.points.map((point) => point.questionCount));
  const points = series.points.flatMap((point) => {
    const exam = exams[point.examIndex];
    return exam
      ? [
          {
            value: point.net,
            referenceValue: reference ? reference.getNet(point) : point.classAverageNet,
            axisLabel: formatDate(exam.date, 'short'),
            title: exam.title,
          },
        ]
      : [];
  });
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="caption">{joinDetails(title, t('progress.averageNet'))}</AppText>
          <Row gap="xs" align="baseline">
            <AppText variant="figure">{formatNet(series.averageNet)}</AppText>
            <AppText variant="caption">{`/ ${maxNet}`}</AppText>
          </Row>
        </Column>
        {series.trend !== null && (
          <Column gap="xs" align="flex-end">
            <ChangeBadge change={series.trend} />
            <AppText variant="caption">{t('progress.perExam')}</AppText>
          </Column>
        )}
      </Row>
      <LineChart points={points} maxValue={maxNet} color={color} formatValue={formatNet} />
      <Row gap="lg">
        <LegendItem label={seriesLabel} color={color} />
        {points.filter((point) => point.referenceValue !== null).length > 1 && (
          <LegendItem label={reference?.label ?? t('classAverage')} color="outline" isDashed />
        )}
      </Row>
    </Card>
  );
}
