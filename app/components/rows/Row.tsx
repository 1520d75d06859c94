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

/** From this font scale on, `value` and `control` go below the title. */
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
  /** Trailing controls with their own press targets. */
  control?: ReactNode;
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
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const contentStyle = [
    styles.content,
    picture ? styles.contentWithPicture : undefined,
    control ? styles.contentWithControl : undefined,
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
    <View style={!isStacked && styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={onPress}
          style={[contentStyle, !isStacked && styles.fill]}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          {...accessibilityProps}
          style={[contentStyle, !isStacked && styles.fill]}
        >
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: 50,
    paddingEnd: 12,
    paddingStart: 16,
    paddingVertical: 10,
  },
  contentWithPicture: { paddingStart: 12 },
  contentWithControl: { paddingEnd: 8 },
  picture: { alignItems: 'center', marginEnd: 4, minWidth: 42 },
  texts: { flex: 1 },
  value: { alignItems: 'flex-end', maxWidth: '50%', paddingEnd: 2 },
  control: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingEnd: 4,
  },
});
