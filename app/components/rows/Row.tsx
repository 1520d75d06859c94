import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { ColorName } from '@app/theme/themes';

import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

/** From this font scale on, `value` and `wideControl` go below the title. */
const STACKED_FONT_SCALE = 1.4;

export interface RowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  picture?: ReactNode;
  /** Trailing content that belongs to the row's own press target. */
  value?: ReactNode;
  /** A small trailing mark, such as a chevron. */
  accessory?: ReactNode;
  /** Trailing icon buttons, with their own press targets. */
  control?: ReactNode;
  /** A trailing control with text, such as a stepper. */
  wideControl?: ReactNode;
  onPress?(): void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  picture,
  value,
  accessory,
  control,
  wideControl,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const hasTrailingControl = Boolean(control || (wideControl && !isStacked));
  const contentStyle = [
    styles.content,
    picture ? styles.contentWithPicture : undefined,
    hasTrailingControl && styles.contentWithControl,
  ];
  const content = (
    <>
      {picture && <View style={styles.picture}>{picture}</View>}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text weight="medium" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string'
          ? subtitle !== '' && <Caption>{subtitle}</Caption>
          : subtitle}
        {isStacked && value}
      </View>
      {value && !isStacked && <View style={styles.value}>{value}</View>}
      {accessory}
    </>
  );

  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            {...accessibilityProps}
            onPress={onPress}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible {...accessibilityProps} style={contentStyle}>
            {content}
          </View>
        )}
        {hasTrailingControl && (
          <View style={styles.controls}>
            {!isStacked && wideControl}
            {control}
          </View>
        )}
      </View>
      {isStacked && wideControl && (
        <View style={[styles.controls, styles.stackedControl]}>
          {wideControl}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: 50,
    paddingEnd: 12,
    paddingStart: 16,
    paddingVertical: 10,
  },
  contentWithPicture: { paddingStart: 12 },
  contentWithControl: { paddingEnd: 2 },
  picture: { alignItems: 'center', marginEnd: 4, minWidth: 42 },
  texts: { flex: 1 },
  value: { alignItems: 'flex-end', maxWidth: '50%', paddingEnd: 2 },
  stackedControl: { paddingEnd: 12 },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingEnd: 4,
  },
});
