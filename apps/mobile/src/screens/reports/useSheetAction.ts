import { useRef } from 'react';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';

interface SheetAction {
  sheet: Disclosure & { onHidden: () => void };
  /** Runs `action` once the sheet is hidden: iOS dismisses a share sheet together with the modal below it. */
  scheduleAction: (action: () => void) => void;
}

export function useSheetAction(): SheetAction {
  const disclosure = useDisclosure();
  const pendingAction = useRef<() => void>(null);

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = null;
  }

  function scheduleAction(action: () => void): void {
    pendingAction.current = action;
  }

  return { sheet: { ...disclosure, onHidden: runPendingAction }, scheduleAction };
}
