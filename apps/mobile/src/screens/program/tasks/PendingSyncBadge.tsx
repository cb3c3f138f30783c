import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SPACING } from '../../../theme/metrics';

const ONLINE_DELAY_MS = 1000;

/** Appears at once when offline. Online it waits, so that a fast request does not make the row jump. */
export function PendingSyncBadge(): ReactNode {
  const { t } = useTranslation('program');
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isOnline && !hasDelayElapsed) return null;
  return (
    <Column align="flex-start" style={styles.container}>
      <Badge icon={RefreshCw} tone="warning" label={t('queue.pending')} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACING.xs } });
