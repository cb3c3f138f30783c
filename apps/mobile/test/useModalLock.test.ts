import { act, renderHook } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { useModalLock } from '../src/components/sheets/useModalLock';

function requestLock() {
  return renderHook(useModalLock, { initialProps: true });
}

test('a second sheet waits while the first one is closing', () => {
  requestLock().rerender(false);
  expect(requestLock().result.current.hasLock).toBe(false);
});

test('a waiting sheet gets the lock when it is released', () => {
  const firstSheet = requestLock();
  const secondSheet = requestLock();
  firstSheet.rerender(false);
  act(() => firstSheet.result.current.releaseLock());
  expect(secondSheet.result.current.hasLock).toBe(true);
});

test('a sheet that is closed before it appears does not keep the lock', () => {
  renderHook(() => {
    const [isOpen, setIsOpen] = useState(true);
    useModalLock(isOpen);
    useEffect(() => setIsOpen(false), []);
  });
  expect(requestLock().result.current.hasLock).toBe(true);
});
