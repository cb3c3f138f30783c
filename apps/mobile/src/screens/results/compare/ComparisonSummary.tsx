import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultDetail } from '@netrota/core/api/results';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { RelativeProgressNote } from '../../../components/results/RelativeProgressNote';
import { useResults } from '../../../hooks/queries/useResults';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  calculateOverallAverageChange,
  calculateOverallChange,
  compareSubjects,
  listComparableTotals,
  type SubjectComparison,
} from './comparison';

export function ComparisonSummary({
  studentId,
  results,
}: {
  studentId: string;
  results: ResultDetail[];
}): ReactNode {
  const { t } = useTranslation('results');
  const { formatSignedNet, formatSubject } = useFormatter();
  const totalChange = calculateOverallChange(listComparableTotals(results));
  const averageChange = calculateOverallAverageChange(results, useResults(studentId).data?.items ?? []);
  const subjects = compareSubjects(results).sort(
    (left, right) => Math.abs(right.change) - Math.abs(left.change),
  );
  const differenceKey = results.some((result) => result.isPartial)
    ? 'compare.completeDifference'
    : 'compare.difference';

  function renderSubjectChange(key: 'largestGain' | 'largestLoss', subject?: SubjectComparison): ReactNode {
    if (!subject) return null;
    return (
      <AppText variant="caption" color="onInverseMuted">
        {t(`compare.${key}`, {
          subject: formatSubject(subject.subjectId),
          change: formatSignedNet(subject.change),
        })}
      </AppText>
    );
  }

  return (
    <Card variant="summary">
      <AppText variant="caption" color="onInverseMuted">
        {t(totalChange === null ? 'compare.noDifference' : differenceKey)}
      </AppText>
      {totalChange !== null && (
        <Row gap="sm" align="baseline">
          <AppText variant="display" color="highlight">
            {formatSignedNet(totalChange)}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            {t('net')}
          </AppText>
        </Row>
      )}
      {renderSubjectChange(
        'largestGain',
        subjects.find(({ change }) => change > 0),
      )}
      {renderSubjectChange(
        'largestLoss',
        subjects.find(({ change }) => change < 0),
      )}
      <RelativeProgressNote changes={{ netChange: totalChange, averageChange }} />
    </Card>
  );
}
