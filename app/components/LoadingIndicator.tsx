import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@app/theme/ThemeContext';

import { useAnnouncement } from './hooks/useAnnouncement';
import { Text } from './Text';

export function LoadingIndicator({ message }: { message: string }): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    padding: 8,
  },
});
