import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver and TalkBack read `message` when it appears. Browsers do so for `role="alert"`. */
export function useAnnouncement(message?: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
