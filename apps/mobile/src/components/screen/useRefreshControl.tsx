import { useContext, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefetchScreen } from '../../hooks/api/useRefetchScreen';
import { useTheme } from '../../theme/useTheme';
import { ScreenQueryContext } from './screenContexts';

/** Pull-to-refresh for content inside a `QueryView`. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const refetchScreen = useRefetchScreen();
  const query = useContext(ScreenQueryContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    await refetchScreen();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshScreen()}
      tintColor={colors.onSurfaceMuted}
    />
  );
}
