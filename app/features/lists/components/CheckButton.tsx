import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Box } from '@app/components/Box';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

interface Props {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckButton({ label, isChecked, onPress }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      {isChecked ? (
        <Box background="accent" style={styles.circle}>
          <Icon name="check-bold" size={18} color="onAccent" />
        </Box>
      ) : (
        <View
          style={[
            styles.circle,
            styles.outline,
            { borderColor: colors.outline },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    width: 52,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  outline: { borderWidth: 2 },
});
