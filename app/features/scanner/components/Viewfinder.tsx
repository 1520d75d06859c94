import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Box';
import { Inline } from '@app/components/Inline';
import { Text } from '@app/components/Text';
import { RADII, SCREEN_MARGIN } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

/** The frame over the camera image. `children` are the chips below it. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card background="backdrop" style={styles.hint}>
        <Text variant="label" isCentered>
          {t('scanner.hint')}
        </Text>
      </Card>
      <View style={[styles.frame, { borderColor: colors.accent }]} />
      <Inline style={styles.chips}>{children}</Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: 16,
    padding: SCREEN_MARGIN,
    paddingTop: 32,
  },
  hint: { paddingHorizontal: 14, paddingVertical: 6 },
  frame: { borderRadius: RADII.sheet, borderWidth: 3, height: 170, width: 288 },
  chips: { columnGap: 8, justifyContent: 'center' },
});
