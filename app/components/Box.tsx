import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';
import type { ColorName } from '@app/theme/themes';

interface Props extends ViewProps {
  background: ColorName;
}

/** A view with a themed background. */
export function Box({ background, style, ...props }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View {...props} style={[{ backgroundColor: colors[background] }, style]} />
  );
}

export function Card({
  background = 'surface',
  style,
  ...props
}: Partial<Props>): ReactNode {
  return (
    <Box {...props} background={background} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
});
