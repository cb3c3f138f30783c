import type { AbsenceTotals } from '@netrota/core/api/schoolAbsences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { joinDetails } from '../../../utils/joinDetails';
import { MarkBadge } from '../MarkBadge';

/** Renders nothing for a term without marks. */
function EarlierTermTotals({ term }: { term: AbsenceTotals }): ReactNode {
  const { t } = useTranslation('school');
  const { termName, absentCount, lateCount, excusedCount } = term;
  const totalsText = joinDetails(
    absentCount > 0 && t('markCounts.absent', { count: absentCount }),
    lateCount > 0 && t('markCounts.late', { count: lateCount }),
    excusedCount > 0 && t('markCounts.excused', { count: excusedCount }),
  );
  if (!totalsText) return null;
  return <AppText variant="caption" color="onInverseMuted">{`${termName}: ${totalsText}`}</AppText>;
}

/** `terms` starts with the current term. */
export function TermTotalsCard({
  terms: [currentTerm, ...earlierTerms],
}: {
  terms: AbsenceTotals[];
}): ReactNode {
  const { t } = useTranslation('school');
  if (!currentTerm) return null;
  const { termName, absentCount, lateCount, excusedCount } = currentTerm;
  return (
    <Card variant="summary" gap="sm">
      <Column>
        <AppText variant="caption" color="onInverseMuted">
          {termName}
        </AppText>
        <Row gap="sm" align="baseline">
          <AppText variant="display" color="onInverse">
            {absentCount}
          </AppText>
          <AppText color="onInverse">{t('absences.termTotal', { count: absentCount })}</AppText>
        </Row>
        <Row gap="sm">
          {lateCount > 0 && <MarkBadge mark="late" count={lateCount} />}
          {excusedCount > 0 && <MarkBadge mark="excused" count={excusedCount} />}
        </Row>
      </Column>
      {earlierTerms.map((term) => (
        <EarlierTermTotals key={term.termId} term={term} />
      ))}
    </Card>
  );
}
