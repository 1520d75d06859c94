import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={18} />}
      <Text
        variant="label"
        weight="semibold"
        color="accent"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
