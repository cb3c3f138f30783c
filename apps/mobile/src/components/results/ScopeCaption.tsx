import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope } from '@netrota/core/api/results';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';

/** States how many exams a report covers ("3 of 5 exams") and their period. `exams` is oldest first. */
export function ScopeCaption({ scope, exams }: { scope: ReportScope; exams: { date: string }[] }): ReactNode {
  const { t } = useTranslation('results');
  const { formatDate } = useFormatter();
  const count = exams.length;
  const requested = scope.lastExamCount ?? count;
  const boundaryDates = exams
    .filter((_, index) => index === 0 || index === count - 1)
    .map(({ date }) => formatDate(date, 'short'));
  return (
    <AppText variant="caption" align="center">
      {joinDetails(
        count < requested ? t('scope.usedOfRequested', { count, requested }) : t('list.examCount', { count }),
        boundaryDates.join(' – '),
      )}
    </AppText>
  );
}
