import { useCallback, useEffect, useId, useRef } from 'react';
import { create } from 'zustand';

const useModalLockStore = create<{ ownerId: string | null }>(() => ({ ownerId: null }));

/** Two modals at once can freeze iOS. A sheet appears only once it holds this lock, and releases it when hidden. */
export function useModalLock(isRequested: boolean): { hasLock: boolean; releaseLock: () => void } {
  const id = useId();
  const wasShownRef = useRef(false);
  const hasLock = useModalLockStore((state) => state.ownerId === id);
  const canAcquire = useModalLockStore((state) => isRequested && state.ownerId === null);

  const releaseLock = useCallback(() => {
    if (useModalLockStore.getState().ownerId === id) useModalLockStore.setState({ ownerId: null });
  }, [id]);

  useEffect(() => {
    if (canAcquire) useModalLockStore.setState((state) => ({ ownerId: state.ownerId ?? id }));
  }, [canAcquire, id]);
  // A sheet that is closed just as it gets the lock never appears, so it would never report being hidden.
  useEffect(() => {
    if (!hasLock) wasShownRef.current = false;
    else if (isRequested) wasShownRef.current = true;
    else if (!wasShownRef.current) releaseLock();
  }, [hasLock, isRequested, releaseLock]);
  useEffect(() => releaseLock, [releaseLock]);

  return { hasLock, releaseLock };
}
