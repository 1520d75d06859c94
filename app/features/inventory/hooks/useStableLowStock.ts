import { useCallback, useEffect, useState } from 'react';

import { isLowStock, type StockRow } from '@app/data/inventory';

const REGROUP_DELAY_MS = 1500;

interface StableLowStock {
  isInLowGroup(row: StockRow): boolean;
  deferRegrouping(row: StockRow): void;
}

/** Keeps a row in its group while its stepper is in use, so it stays under the finger. */
export function useStableLowStock(): StableLowStock {
  const [heldStates, setHeldStates] = useState<Record<string, boolean>>();

  useEffect(() => {
    if (!heldStates) return;
    const timer = setTimeout(() => setHeldStates(undefined), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [heldStates]);

  return {
    isInLowGroup: row => heldStates?.[row.item.id] ?? isLowStock(row),
    deferRegrouping: useCallback(
      row =>
        setHeldStates(states => ({
          [row.item.id]: isLowStock(row),
          ...states,
        })),
      [],
    ),
  };
}
