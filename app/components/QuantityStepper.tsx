import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE, RADII } from '@app/theme/metrics';

import { Box } from './Box';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 36;
const BUTTON_SLOP = MIN_TOUCH_SIZE - BUTTON_WIDTH;

interface Props {
  /** What is counted, for the buttons' accessibility labels. */
  name: string;
  canDecrease: boolean;
  onStep(direction: 1 | -1): void;
  /** The current value, as a button or a text input. */
  children: ReactNode;
}

export function QuantityStepper({
  name,
  canDecrease,
  onStep,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View hitSlop={BUTTON_SLOP} style={styles.stepper}>
      <Box background="controlBackground" style={styles.background} />
      <Touchable
        aria-label={t('common.decrease', { name })}
        disabled={!canDecrease}
        hitSlop={{ left: BUTTON_SLOP }}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon name="minus" color="textPrimary" />
      </Touchable>
      {children}
      <Touchable
        aria-label={t('common.increase', { name })}
        hitSlop={{ right: BUTTON_SLOP }}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon name="plus" color="textPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  background: {
    borderRadius: RADII.tile,
    bottom: 4,
    end: 0,
    position: 'absolute',
    start: 0,
    top: 4,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_WIDTH,
  },
});
