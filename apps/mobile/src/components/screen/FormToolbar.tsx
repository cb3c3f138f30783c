import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, next and done above the keyboard: the iOS number pad has no return key. */
export function FormToolbar(): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <KeyboardToolbar>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
      <KeyboardToolbar.Done text={t('done')} />
    </KeyboardToolbar>
  );
}
