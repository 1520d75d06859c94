import { type ReactNode, type Ref, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { SCREEN_MARGIN } from '@app/theme/metrics';

import { Chip } from './Chip';

/** A chip that ends within this width is visible on the narrowest phone. */
const VISIBLE_WIDTH = 288;

export interface Option<Value> {
  value: Value;
  label: string;
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Chips after the options, such as "New store". */
  children?: ReactNode;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: Props<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const pressedValueRef = useRef<Value>(undefined);

  function revealSelectedChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A chip that the user pressed is already in view and must not move.
    if (pressedValueRef.current === value) return;
    const x = Math.max(0, layout.x + layout.width - VISIBLE_WIDTH);
    scrollViewRef.current?.scrollTo({
      x: Math.min(x, layout.x),
      animated: false,
    });
  }

  function handleChipPress(pressedValue: Value) {
    pressedValueRef.current = pressedValue;
    onChange(pressedValue);
  }

  return (
    <ChipRow ref={scrollViewRef}>
      {options.length > 0 && (
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Chip
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                label={option.label}
                tone={isSelected ? 'strongAccent' : undefined}
                onLayout={event => isSelected && revealSelectedChip(event)}
                onPress={() => handleChipPress(option.value)}
              />
            );
          })}
        </View>
      )}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  options: { flexDirection: 'row', gap: 8 },
});
