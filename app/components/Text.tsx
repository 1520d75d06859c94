import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { useAppTheme } from '@app/theme/ThemeContext';
import type { ColorName } from '@app/theme/themes';
import {
  FONT_FAMILIES,
  type FontWeight,
  type TextVariant,
  TYPE_SCALE,
} from '@app/theme/typography';

interface Props extends ComponentPropsWithRef<typeof NativeText> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <NativeText
      {...props}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function Caption(props: Props): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** All digits have one width, so that a column of prices aligns. */
export function PriceText(props: Props): ReactNode {
  return <Text weight="semibold" style={styles.tabular} {...props} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
