import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';

/** The distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

export function useHasTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height at the screen's bottom that the home indicator and the tab bar cover. */
export function useBottomInset(): number {
  return useTabBarOffset() + (useHasTabBar() ? TAB_BAR_HEIGHT : 0);
}
