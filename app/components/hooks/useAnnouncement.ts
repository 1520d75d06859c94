import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  // Without `queue`, a focus change cuts the message off on iOS.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

/** Reads `message` aloud whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
