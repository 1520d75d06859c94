import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@app/theme/ThemeContext';

import { Box } from './Box';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it states the same figure. */
export function ProgressBar({ fraction, color }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <Box background="controlBackground" style={styles.bar}>
      <View
        style={[
          styles.bar,
          {
            backgroundColor: color ?? colors.accent,
            width: `${fraction * 100}%`,
          },
        ]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 3, height: 6 },
});
