import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { Column } from '../Layout';
import { GradientBackground } from './GradientBackground';
import { OfflineBanner } from './OfflineBanner';
import { CacheStatusContext, type CacheStatus } from './screenContexts';

interface ScreenProps {
  /** Stays above the scrolling content: a header, and optionally filter controls. */
  header?: ReactNode;
  /** A `ScreenScroll` or `ScreenList`, usually inside a `QueryView`, and optionally a `ScreenFooter`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [cacheStatus, setCacheStatus] = useState<CacheStatus>({ updatedAt: 0, hasRefreshFailed: false });
  return (
    <Column isFlexible>
      <GradientBackground />
      <Column
        isFlexible
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Column gap="md" style={styles.header}>
          <OfflineBanner {...cacheStatus} />
          {header}
        </Column>
        <CacheStatusContext value={setCacheStatus}>{children}</CacheStatusContext>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
