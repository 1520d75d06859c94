import { useEffect, useState } from 'react';
import debounce from 'lodash-es/debounce';

import { useReduxStore } from '@app/redux/hooks';
import type { RootState } from '@app/redux/rootReducer';

const DELAY_MS = 400;

/**
 * Runs a costly `selector` after taps and transitions have ended, not during
 * them. The result is `undefined` until then. `selector` must be stable.
 */
export function useDeferredSelector<Result>(
  selector: (state: RootState) => Result,
): Result | undefined {
  const { getState, subscribe } = useReduxStore();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const updateResult = debounce(
      () => setResult(selector(getState())),
      DELAY_MS,
    );
    const unsubscribe = subscribe(updateResult);
    updateResult();
    return () => {
      unsubscribe();
      updateResult.cancel();
    };
  }, [selector, getState, subscribe]);

  return result;
}
