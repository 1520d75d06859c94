import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '@app/theme/metrics';

import type { Action } from './Button';
import { IconButton } from './IconButton';
import { Spread } from './Inline';
import { Caption, PriceText, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  picture: ReactNode;
  title: string;
  subtitle: string;
  figure?: { value: string; label: string };
  menuAction?: Action;
  onPress(): void;
  /** Shown below the texts. */
  children?: ReactNode;
}

/** A pressable card for a list or a store, with one figure at its end. */
export function SummaryCard({
  picture,
  title,
  subtitle,
  figure,
  menuAction,
  onPress,
  children,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View>
      <Touchable
        background="surface"
        onPress={onPress}
        onLongPress={menuAction?.onPress}
        style={styles.card}
      >
        <View style={[styles.line, menuAction && styles.lineWithMenu]}>
          {picture}
          <Spread style={styles.fill}>
            <View style={[styles.texts, { flexBasis: 128 * fontScale }]}>
              <Text variant="title" numberOfLines={3}>
                {title}
              </Text>
              <Caption>{subtitle}</Caption>
            </View>
            {figure && (
              <View style={styles.figure}>
                <PriceText variant="title">{figure.value}</PriceText>
                <Caption>{figure.label}</Caption>
              </View>
            )}
          </Spread>
        </View>
        {children}
      </Touchable>
      {menuAction && (
        <View style={styles.menuButton}>
          <IconButton
            {...menuAction}
            icon="dots-vertical"
            color="textSecondary"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, gap: 12, padding: 14 },
  line: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  lineWithMenu: { paddingEnd: 22 },
  menuButton: { end: -4, position: 'absolute', top: 15 },
  fill: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
  figure: { alignItems: 'flex-end', flexShrink: 1 },
});
