import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportCard } from '@netrota/core/api/reportCards';
import { calculateAverageScore } from '@netrota/core/domain/reportCards';
import { calculateChange } from '@netrota/core/domain/trend';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ChangeBadge } from '../../components/results/ChangeBadge';
import { useFormatter } from '../../hooks/useFormatter';

export function AverageScoreCard({
  card,
  previousCard,
}: {
  card: ReportCard;
  previousCard?: ReportCard;
}): ReactNode {
  const { t } = useTranslation('reportCards');
  const { formatNumber } = useFormatter();
  const averageScore = calculateAverageScore(card.grades);
  return (
    <Card variant="summary">
      <AppText color="onInverseMuted">{card.term}</AppText>
      <Row gap="sm" align="baseline">
        <AppText variant="display" color="onInverse">
          {formatNumber(averageScore)}
        </AppText>
        <AppText color="onInverseMuted" isFlexible>
          {t('averageOf', { count: card.grades.length })}
        </AppText>
      </Row>
      {previousCard && (
        <Row gap="sm">
          <ChangeBadge
            change={calculateChange(averageScore, calculateAverageScore(previousCard.grades))}
            isOnSummaryCard
          />
          <AppText variant="caption" color="onInverseMuted">
            {t('sincePrevious')}
          </AppText>
        </Row>
      )}
    </Card>
  );
}
