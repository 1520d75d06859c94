import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '@app/theme/metrics';
import type { FontWeight } from '@app/theme/typography';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  weight?: FontWeight;
  onPress(): void;
}

export function HeaderButton({
  label,
  weight = 'semibold',
  onPress,
}: HeaderButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text
        weight={weight}
        color="accent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  side: { flexDirection: 'row', minWidth: 64 },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
  },
});
