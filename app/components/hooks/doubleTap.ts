import { useEffect, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import throttle from 'lodash-es/throttle';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** The function runs `action`, unless the call is the second press of a double tap. */
export function useDoubleTapGuard(): (action: () => void) => void {
  return useMemo(
    () =>
      throttle((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, {
        trailing: false,
      }),
    [],
  );
}

interface TouchPause {
  /** Makes a view ignore the second press of a double tap after `pauseTouches`. */
  pauseStyle: StyleProp<ViewStyle>;
  pauseTouches(): void;
}

/** For a view in which other controls replace the pressed one. */
export function useTouchPause(): TouchPause {
  const [isPaused, setIsPaused] = useState(false);

  useEffect(() => {
    if (!isPaused) return;
    const timer = setTimeout(() => setIsPaused(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  return {
    pauseStyle: isPaused && styles.paused,
    pauseTouches: () => setIsPaused(true),
  };
}

const styles = StyleSheet.create({
  paused: { pointerEvents: 'none' },
});
