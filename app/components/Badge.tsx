import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { type Tone, TONES } from '@app/theme/tones';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: Props): ReactNode {
  const { background, foreground } = TONES[tone];

  return (
    <Box background={background} style={styles.badge}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="small"
        weight="semibold"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
