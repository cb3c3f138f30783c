import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, next and done above the keyboard: the iOS number pad has no return key. */
export function FormToolbar(): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // It stays mounted below the screen's edge: the focus event that enables its arrows precedes the keyboard.
  return (
    <KeyboardToolbar aria-hidden={!isKeyboardVisible}>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
      <KeyboardToolbar.Done text={t('done')} />
    </KeyboardToolbar>
  );
}
