import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatestResult } from '@netrota/core/api/results';
import { countQuestions } from '@netrota/core/domain/net';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ChangeBadge } from '../../components/results/ChangeBadge';
import { RelativeProgressNote } from '../../components/results/RelativeProgressNote';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/joinDetails';

function LatestResultCard({ studentId, result }: { studentId: string; result: LatestResult }): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet } = useFormatter();
  const navigation = useNavigation();
  return (
    <Card
      variant="summary"
      onPress={() => navigation.navigate('ExamDetail', { studentId, examId: result.examId })}
    >
      <Row gap="sm">
        <AppText variant="caption" color="onInverseMuted" numberOfLines={1} isFlexible>
          {joinDetails(t('lastExam'), result.title)}
        </AppText>
        <Icon icon={ChevronRight} color="onInverseMuted" />
      </Row>
      <Row gap="md">
        <Column>
          <Row gap="xs" align="baseline">
            <AppText variant="display" color="onInverse">
              {formatNet(result.totalNet)}
            </AppText>
            <AppText variant="caption" color="onInverseMuted">
              {t('maxNet', { count: countQuestions(result) })}
            </AppText>
          </Row>
          <Row gap="sm">
            {result.isPartial && <Badge tone="warning" label={t('partial')} />}
            <ChangeBadge change={result.netChange} isOnSummaryCard />
            {result.netChange !== null && (
              <AppText variant="caption" color="onInverseMuted">
                {t('sincePrevious')}
              </AppText>
            )}
          </Row>
        </Column>
        <Column isFlexible>
          <Sparkline values={result.recentNets} />
        </Column>
      </Row>
      <RelativeProgressNote changes={result} />
    </Card>
  );
}

/** The home screen's card for the last exam of each type. */
export function LatestResultCards({
  studentId,
  results,
}: {
  studentId: string;
  results: LatestResult[];
}): ReactNode {
  const { t } = useTranslation('results');
  if (results.length > 0)
    return results.map((result) => (
      <LatestResultCard key={result.examId} studentId={studentId} result={result} />
    ));
  return (
    <Card variant="summary">
      <Row gap="md">
        <IconTile icon={ChartLine} color="highlight" />
        <Column isFlexible>
          <AppText variant="heading" color="onInverse">
            {t('empty.title')}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {t('empty.message')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
