import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationSummary } from '@netrota/core/api/notifications';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';

const MAX_SHOWN_COUNT = 99;
const BADGE_SIZE = 19;

export function NotificationBell({ summary }: { summary?: NotificationSummary }): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = summary?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        accessibilityLabel={
          unreadCount > 0 ? t('bellLabel', { count: unreadCount }) : t('common:notifications')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tiny" color="surface" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -4,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
