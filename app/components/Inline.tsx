import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out its children in a line that wraps when text is long or large. */
export function Inline({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.inline, style]} />;
}

/** Like `Inline`, with the children pushed to both ends. */
export function Spread({ style, ...props }: ViewProps): ReactNode {
  return <Inline {...props} style={[styles.spread, style]} />;
}

/** Spaces the blocks of a list's header or footer as `ScrollContent` does. */
export function Stack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: 12, paddingVertical: 8 },
  inline: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
  },
  spread: { columnGap: 12, justifyContent: 'space-between' },
});
