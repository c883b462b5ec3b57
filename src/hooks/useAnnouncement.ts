import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` whenever it changes. The first value and null are not spoken. */
export function useAnnouncement(text: string | null): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
