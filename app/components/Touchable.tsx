import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '@app/theme/ThemeContext';
import type { ColorName } from '@app/theme/themes';

import { setLastPressedView } from './accessibilityFocus';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control. It has the button role and shows press feedback. */
export function Touchable({
  background,
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useAppTheme();
  const viewRef = useRef<View>(null);

  function handlePress() {
    setLastPressedView(viewRef);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      ref={viewRef}
      onPress={handlePress}
      style={({ pressed }) => [
        background && { backgroundColor: colors[background] },
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
