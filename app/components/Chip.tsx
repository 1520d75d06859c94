import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@app/theme/metrics';
import { type Tone, TONES } from '@app/theme/tones';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { useControlBackground } from './SurfaceContext';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<
  TouchableProps,
  'testID' | 'role' | 'aria-checked' | 'aria-label' | 'onLayout' | 'onPress'
> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tone,
  ...props
}: Props): ReactNode {
  const controlBackground = useControlBackground();
  const background = tone ? TONES[tone].background : controlBackground;
  const foreground = tone ? TONES[tone].foreground : 'textPrimary';

  return (
    <Touchable aria-label={label} {...props} style={styles.touchArea}>
      <Box background={background} style={styles.chip}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="label"
          weight={tone ? 'semibold' : 'medium'}
          color={foreground}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={foreground} />
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    maxWidth: 288,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  chip: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
