import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Caption } from '../Text';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <Caption role="alert" color="danger" style={styles.message}>
      {message}
    </Caption>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: 6 },
});
