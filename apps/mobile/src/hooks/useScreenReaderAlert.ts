import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` when it appears or changes. On a phone, the `alert` role alone announces nothing. */
export function useScreenReaderAlert(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
