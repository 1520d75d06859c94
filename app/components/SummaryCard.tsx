import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@app/theme/metrics';

import type { Action } from './Button';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Caption, PriceText, Text } from './Text';
import { Touchable } from './Touchable';

const MAX_TRAILING_FIGURE_LENGTH = 10;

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

/** A pressable card for a list or a store, with one figure. */
export function SummaryCard({
  picture,
  title,
  subtitle,
  figure,
  menuAction,
  onPress,
  children,
}: Props): ReactNode {
  const isFigureBelow =
    useIsNarrowLayout() ||
    (figure?.value.length ?? 0) > MAX_TRAILING_FIGURE_LENGTH;
  const figureTexts = figure && (
    <>
      <PriceText variant="title">{figure.value}</PriceText>
      <Caption>{figure.label}</Caption>
    </>
  );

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
          <View style={styles.texts}>
            <Text variant="title" numberOfLines={4}>
              {title}
            </Text>
            <Caption>{subtitle}</Caption>
            {isFigureBelow && <Inline>{figureTexts}</Inline>}
          </View>
          {!isFigureBelow && (
            <View style={styles.trailingFigure}>{figureTexts}</View>
          )}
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
  texts: { flex: 1 },
  trailingFigure: { alignItems: 'flex-end' },
  menuButton: { end: -4, position: 'absolute', top: 15 },
});
