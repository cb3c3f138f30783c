import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { KEYBOARD_TOOLBAR_HEIGHT, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { useBottomInset, useHasTabBar } from './useBottomInset';

/** The screen's main action, fixed below the content and above the keyboard. */
export function ScreenFooter({ children, note }: { children: ReactNode; note?: string }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasTabBar = useHasTabBar();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - KEYBOARD_TOOLBAR_HEIGHT }}>
      <Column
        gap="sm"
        style={[styles.footer, hasTabBar && styles.behindTabBar, { paddingBottom: bottomInset + SPACING.sm }]}
      >
        {children}
        {note ? (
          <AppText variant="caption" align="center">
            {note}
          </AppText>
        ) : null}
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // The tab bar's backdrop has this colour and covers the footer's lower part.
  behindTabBar: { backgroundColor: colors.background },
}));
