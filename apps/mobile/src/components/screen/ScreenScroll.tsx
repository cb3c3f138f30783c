import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT, KEYBOARD_TOOLBAR_HEIGHT, SPACING } from '../../theme/metrics';
import { Column } from '../Layout';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// The focused field stays above the keyboard toolbar and a footer.
const KEYBOARD_OFFSET = KEYBOARD_TOOLBAR_HEIGHT + CONTROL_HEIGHT + 2 * SPACING.xxl;

/** A screen's scrolling content, with the screen margins and a gap between its children. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl()}
      contentContainerStyle={styles.container}
    >
      <Column gap="md" style={[styles.content, { paddingBottom }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
