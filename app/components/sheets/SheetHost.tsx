import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import uniqueId from 'lodash-es/uniqueId';

import { ANIMATION_DURATION_MS } from '@app/theme/metrics';

import {
  CurrentSheetContext,
  HasOpenSheetContext,
  type OpenSheet,
  OpenSheetContext,
} from './sheetContexts';

interface HostedSheet {
  id: string;
  element: ReactElement;
  isClosing: boolean;
  closeSheet(): void;
}

/** Stacks the sheets of one screen above that screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<HostedSheet[]>([]);
  const topSheet = sheets.filter(sheet => !sheet.isClosing).at(-1);

  const openSheet = useCallback<OpenSheet>(element => {
    const id = uniqueId();
    const removeSheet = () =>
      setSheets(current => current.filter(sheet => sheet.id !== id));

    return new Promise(resolve => {
      function closeSheet() {
        Keyboard.dismiss();
        setSheets(current =>
          current.map(sheet =>
            sheet.id === id ? { ...sheet, isClosing: true } : sheet,
          ),
        );
        setTimeout(removeSheet, ANIMATION_DURATION_MS);
        resolve();
      }

      // A sheet avoids the keyboard only for its own inputs.
      Keyboard.dismiss();
      setSheets(current => [
        ...current,
        { id, element, isClosing: false, closeSheet },
      ]);
    });
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      <HasOpenSheetContext value={topSheet !== undefined}>
        <View
          aria-hidden={topSheet !== undefined}
          collapsable={false}
          style={styles.screen}
        >
          {children}
        </View>
        {sheets.map(sheet => (
          <View
            key={sheet.id}
            aria-hidden={sheet !== topSheet}
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              sheet.isClosing && styles.closingSheet,
            ]}
          >
            <CurrentSheetContext value={sheet}>
              {sheet.element}
            </CurrentSheetContext>
          </View>
        ))}
      </HasOpenSheetContext>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Absorbs the second press of a double tap.
  closingSheet: { pointerEvents: 'box-only' },
});
