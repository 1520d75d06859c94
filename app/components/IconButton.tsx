import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';
import type { ColorName } from '@app/theme/themes';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Required<Action> {
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  color,
  isDisabled,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={icon}
        size={icon.startsWith('chevron') ? 30 : 24}
        color={color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
