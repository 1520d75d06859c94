import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import compact from 'lodash-es/compact';

import { Card } from './Box';
import { useControlBackground } from './SurfaceContext';
import { Caption, Text } from './Text';

interface Props {
  /** Absent entries are skipped. */
  figures: ({ label: string; value: string } | undefined)[];
}

export function FigureTiles({ figures }: Props): ReactNode {
  const background = useControlBackground();
  if (!figures.some(Boolean)) return null;

  return (
    <View style={styles.tiles}>
      {compact(figures).map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          background={background}
          style={styles.tile}
        >
          <Caption>{label}</Caption>
          <Text variant="title" weight="bold">
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, minWidth: 88, padding: 12 },
});
