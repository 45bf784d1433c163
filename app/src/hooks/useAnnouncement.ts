import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `text` when it appears. On phones, `role="alert"` does not. */
export const useAnnouncement = (text: string | undefined): void => {
  useEffect(() => {
    if (text !== undefined) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
