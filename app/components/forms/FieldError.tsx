import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Caption } from '../Text';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  useAnnouncement(message);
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
