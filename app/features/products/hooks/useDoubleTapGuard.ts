import { useMemo } from 'react';
import throttle from 'lodash-es/throttle';

const DOUBLE_TAP_INTERVAL_MS = 400;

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
