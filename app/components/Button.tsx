import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { type Tone, TONES } from '@app/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface Props extends Action {
  tone?: Tone;
  isDisabled?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'strongAccent',
  isDisabled,
  onPress,
}: Props): ReactNode {
  const { background, foreground } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      background={background}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles.labeled]}
    >
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <Text
        weight="semibold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** An icon-only button that stands beside a `Button`. */
export function SquareButton({
  label,
  icon,
  tone = 'accent',
  onPress,
}: Required<Action> & { tone?: Tone }): ReactNode {
  const { background, foreground } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      background={background}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

/** Lays out buttons side by side, or stacked if their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 50,
    minWidth: 50,
  },
  labeled: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
