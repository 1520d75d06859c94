import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Box } from '../Box';
import { ScrollContent } from './ScrollContent';

/** A screen that needs neither the navigator nor the Redux store. */
export function StandaloneScreen({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <Box background="background" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollContent>{children}</ScrollContent>
      </SafeAreaView>
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
