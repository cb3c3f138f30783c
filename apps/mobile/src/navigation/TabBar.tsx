import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { useTabBarOffset } from '../components/screen/useBottomInset';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { MIN_TOUCH_SIZE, RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStyleHook } from '../theme/useTheme';
import type { TabDefinition } from './tabDefinitions';

const REGULAR_METRICS = { circleSize: 54, margin: SPACING.lg };
const COMPACT_METRICS = { circleSize: 46, margin: SPACING.sm };

export function TabBar({
  state,
  navigation,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomOffset = useTabBarOffset();
  const { circleSize, margin } = useIsCompactLayout() ? COMPACT_METRICS : REGULAR_METRICS;
  return (
    <>
      <View style={[styles.backdrop, { height: bottomOffset + RADII.summary }]} />
      <View role="tablist" style={[styles.bar, { bottom: bottomOffset, left: margin, right: margin }]}>
        {tabs.map(({ name, labelKey, icon }, index) => {
          const isActive = index === state.index;
          const label = t(`tabs.${labelKey}`);
          return (
            <PressableScale
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isActive ? (
                <View style={[styles.activeCircle, { width: circleSize, height: circleSize }]}>
                  <Icon icon={icon} color="onPrimaryAccent" size={24} />
                </View>
              ) : (
                <View style={[styles.inactiveContent, { minWidth: circleSize }]}>
                  <Icon icon={icon} color="onSurfaceMuted" size={22} />
                  <AppText variant="tiny" color="onSurfaceMuted" numberOfLines={1} allowFontScaling={false}>
                    {label}
                  </AppText>
                </View>
              )}
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(26, 26, 46, 0.14)',
  },
  // Tabs share the free width, so a long label gets the room that it needs on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inactiveContent: { alignItems: 'center', gap: SPACING.xs },
  activeCircle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
