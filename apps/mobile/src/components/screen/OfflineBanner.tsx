import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import type { CacheStatus } from './screenContexts';

export function OfflineBanner({ updatedAt, hasRefreshFailed }: CacheStatus): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useInstantFormatter();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) return null;
  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <Icon icon={WifiOff} color="highlight" size={16} />
      <AppText variant="caption" color="onInverse" isFlexible>
        {joinDetails(
          t(isOnline ? 'refreshFailed' : 'offline'),
          updatedAt > 0 && t('lastUpdated', { time: formatInstant(updatedAt) }),
        )}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInverse,
  },
}));
