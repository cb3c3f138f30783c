import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultSummary } from '@netrota/core/api/results';
import { calculateRelativeProgress } from '@netrota/core/domain/relativeProgress';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DateTile } from '../../../components/DateTile';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ChangeBadge } from '../../../components/results/ChangeBadge';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { joinDetails } from '../../../utils/joinDetails';

type ResultRowProps = { result: ResultSummary } & Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'selection' | 'isDisabled'
>;

export function ResultRow({ result, ...rowProps }: ResultRowProps): ReactNode {
  const { t } = useTranslation(['results', 'analytics']);
  const { formatDate, formatNet, formatSignedNet } = useFormatter();
  const isCompact = useIsCompactLayout();
  const progress = calculateRelativeProgress(result);
  const trailing = (
    <Column align="flex-end">
      <AppText variant="heading">{formatNet(result.totalNet)}</AppText>
      {result.isPartial && <Badge tone="warning" label={t('partial')} />}
      {!result.isPartial && !rowProps.selection && <ChangeBadge change={result.netChange} />}
    </Column>
  );
  return (
    <ListRow
      title={result.title}
      subtitle={joinDetails(isCompact && formatDate(result.date, 'short'), result.type, result.publisher)}
      leading={!isCompact && <DateTile date={result.date} />}
      trailing={trailing}
      {...rowProps}
    >
      {progress && (
        <AppText variant="tiny" color="onSurfaceMuted">
          {t('analytics:relative.shortChange', { change: formatSignedNet(progress.relativeChange) })}
        </AppText>
      )}
    </ListRow>
  );
}
