import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@app/theme/metrics';
import { type Tone, TONES } from '@app/theme/tones';

import { Box } from './Box';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
}

export function Banner({ message, tone, icon }: BannerProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Box
      accessible
      role={isAlert ? 'alert' : undefined}
      background={background}
      style={styles.banner}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="label"
        weight="medium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  message: { flex: 1 },
});
