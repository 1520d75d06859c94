import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@app/theme/metrics';

/** The bottom padding lets the last row clear the snackbar and the home indicator. */
export const CONTENT_PADDING = {
  paddingBottom: 88,
  paddingHorizontal: SCREEN_MARGIN,
};

export function ScrollContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: 12, paddingTop: 4 },
});
