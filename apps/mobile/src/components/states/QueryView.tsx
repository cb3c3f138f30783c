import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/api/queryState';
import { useRefetchScreen } from '../../hooks/api/useRefetchScreen';
import { getErrorText } from '../../i18n/errorText';
import { CacheStatusContext, ScreenQueryContext } from '../screen/screenContexts';
import { ScreenScroll } from '../screen/ScreenScroll';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonBlock } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: SkeletonBlock[];
  /** Returns a `ScreenScroll` or a `ScreenList`. */
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error or data. A failed refresh keeps the data, under the screen's banner. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const refetchScreen = useRefetchScreen();
  const setCacheStatus = useContext(CacheStatusContext);
  const { data, error, dataUpdatedAt } = query;
  const hasRefreshFailed = data !== undefined && error !== null;
  useEffect(
    () => setCacheStatus?.({ updatedAt: dataUpdatedAt, hasRefreshFailed }),
    [setCacheStatus, dataUpdatedAt, hasRefreshFailed],
  );

  if (data !== undefined) return <ScreenQueryContext value={query}>{children(data)}</ScreenQueryContext>;
  return (
    <ScreenScroll>
      {error ? (
        <EmptyState
          icon={CloudOff}
          title={t('loadFailed')}
          message={getErrorText(error)}
          action={{ label: t('retry'), icon: RefreshCw, onPress: refetchScreen }}
        />
      ) : (
        <Skeleton blocks={skeleton} />
      )}
    </ScreenScroll>
  );
}
