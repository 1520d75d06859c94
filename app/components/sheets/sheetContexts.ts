import { createContext, type ReactElement, useContext } from 'react';

/** Shows an element that renders a `Sheet`. Resolves when that sheet closes. */
export type OpenSheet = (sheet: ReactElement) => Promise<void>;

interface SheetState {
  isClosing: boolean;
  closeSheet(): void;
}

export const OpenSheetContext = createContext<OpenSheet | undefined>(undefined);
export const HasOpenSheetContext = createContext(false);
/** True once the enclosing sheet has finished sliding in. */
export const IsSheetSettledContext = createContext(false);
export const CurrentSheetContext = createContext<SheetState | undefined>(
  undefined,
);

export function useOpenSheet(): OpenSheet {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetHost');
  return openSheet;
}

export function useCurrentSheet(): SheetState {
  const sheet = useContext(CurrentSheetContext);
  if (!sheet)
    throw new Error('useCurrentSheet requires an element passed to openSheet');
  return sheet;
}
