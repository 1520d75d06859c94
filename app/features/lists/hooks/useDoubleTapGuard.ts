import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuard {
  /** Makes a view ignore presses for `DOUBLE_TAP_INTERVAL_MS` after `startGuard`. */
  guardStyle: StyleProp<ViewStyle>;
  startGuard(): void;
}

/** For a control that another one replaces when it is pressed. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return {
    guardStyle: isActive && styles.guarded,
    startGuard: () => setIsActive(true),
  };
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
