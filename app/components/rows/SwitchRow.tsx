import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '@app/theme/metrics';

import { Box } from '../Box';
import type { IconName } from '../Icon';
import { IconTile } from '../PictureTile';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
}: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? 20 : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      picture={icon && <IconTile icon={icon} />}
      accessory={
        <Box background={isOn ? 'accent' : 'outline'} style={styles.track}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            <Box background="switchThumb" style={styles.thumb} />
          </Animated.View>
        </Box>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, padding: 2, width: 50 },
  thumb: { borderRadius: RADII.pill, height: 26, width: 26 },
});
