import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IllustrationName, ILLUSTRATIONS } from '@app/theme/illustrations';
import type { ColorName } from '@app/theme/themes';

import { Card } from './Box';
import { type Action, Button } from './Button';
import { Artwork } from './PictureTile';
import { Text } from './Text';

interface Props {
  illustration: IllustrationName;
  title: string;
  titleColor?: ColorName;
  message: string;
  action?: Action;
}

/** The main result at the top of a screen. */
export function HighlightCard({
  illustration,
  title,
  titleColor,
  message,
  action,
}: Props): ReactNode {
  return (
    <Card background="accentContainer" style={styles.card}>
      <View style={styles.line}>
        <Artwork source={ILLUSTRATIONS[illustration]} size={54} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" color={titleColor}>
            {title}
          </Text>
          <Text variant="label">{message}</Text>
        </View>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
