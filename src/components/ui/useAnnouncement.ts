import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `text` when it changes after the first render. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
