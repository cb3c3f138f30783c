import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardGuard {
  /** Render it once in the screen. */
  discardSheet: ReactNode;
  /** Call it after a successful save, before leaving the screen. */
  allowExit: () => void;
  /** Runs `action`, after asking if there are unsaved changes. Leaving the screen is guarded already. */
  confirmDiscard: (action: () => void) => void;
}

/** Asks before the back button, a gesture or `confirmDiscard` discards unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<{ run: () => void } | null>(null);

  function confirmDiscard(run: () => void): void {
    if (hasUnsavedChanges && !isExitAllowed.current) setPendingAction({ run });
    else run();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  return {
    confirmDiscard,
    allowExit: () => {
      isExitAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={pendingAction !== null}
        onClose={() => setPendingAction(null)}
        onConfirm={() => pendingAction?.run()}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
      />
    ),
  };
}
