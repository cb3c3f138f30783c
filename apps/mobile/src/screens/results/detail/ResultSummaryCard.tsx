import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResultDetail } from '@netrota/core/api/results';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ChangeBadge } from '../../../components/results/ChangeBadge';
import { RelativeProgressNote } from '../../../components/results/RelativeProgressNote';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { useResultFigures } from './useResultFigures';

export function ResultSummaryCard({ result }: { result: ResultDetail }): ReactNode {
  const { t } = useTranslation('results');
  const { formatDate, formatNet } = useFormatter();
  const figures = useResultFigures(result);
  const { correct, wrong, blank, classAverageNet } = result;
  return (
    <Card variant="summary">
      <AppText variant="caption" color="onInverseMuted">
        {joinDetails(formatDate(result.date, 'long'), result.publisher)}
      </AppText>
      <Row justify="space-between" isWrapping>
        <Row gap="sm">
          <AppText variant="display" color="onInverse">
            {formatNet(result.totalNet)}
          </AppText>
          {result.isPartial ? (
            <Badge tone="warning" label={t('partial')} />
          ) : (
            <ChangeBadge change={result.netChange} isOnSummaryCard />
          )}
        </Row>
        {classAverageNet !== null && (
          <AppText variant="caption" color="onInverseMuted">
            {t('classAverageValue', { net: formatNet(classAverageNet) })}
          </AppText>
        )}
      </Row>
      <AppText variant="caption" color="onInverseMuted">
        {t('counts', { correct, wrong, blank })}
      </AppText>
      <Row align="flex-start" isWrapping>
        {figures.map(({ label, value }) => (
          <Column key={label} style={styles.figure}>
            <AppText variant="heading" color="onInverse">
              {value}
            </AppText>
            <AppText variant="caption" color="onInverseMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      <RelativeProgressNote changes={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { width: '33.3%', paddingTop: SPACING.md, paddingRight: SPACING.xs },
});
