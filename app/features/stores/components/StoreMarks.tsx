import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import type { Store } from '@app/data/entities';
import { RADII } from '@app/theme/metrics';

import { useStoreColor } from '../hooks/useStoreColor';

export function ColorDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

export function StoreAvatar({ store }: { store: Store }): ReactNode {
  const getStoreColor = useStoreColor();
  const [initial] = store.name.toUpperCase();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: getStoreColor(store.id) }]}
    >
      <Text variant="heading" color="surface" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADII.pill, height: 10, width: 10 },
  avatar: {
    alignItems: 'center',
    borderRadius: RADII.control,
    height: 50,
    justifyContent: 'center',
    width: 50,
  },
});
