import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A browser reads out an alert by itself. A phone's screen reader has to be told. */
export function announce(text: string): void {
  if (Platform.OS !== 'web') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }
}

/** Reads the text out when it appears or changes. */
export function useAnnounce(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
}
