import { useRef, useState } from 'react';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { Barcode } from '@app/data/barcode';
import type { LookupOutcome } from '@app/data/lookupCache';
import { useServices } from '@app/services/ServicesContext';

import { ScannedProductSheet } from '../components/ScannedProductSheet';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useIdentifyBarcode } from './useIdentifyBarcode';

interface SingleScan {
  /** Set while a lookup is running. */
  pendingLookup?: { skipLookup(): void };
  /** Ignores `barcode` while an earlier one is being handled. */
  handleBarcode(barcode: Barcode): Promise<void>;
}

export function useSingleScan(listId: string | undefined): SingleScan {
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const lookUpBarcode = useBarcodeLookup();
  const { findSavedProduct, confirmInStoreProduct, askForProduct } =
    useIdentifyBarcode();
  const [pendingLookup, setPendingLookup] =
    useState<SingleScan['pendingLookup']>();
  const isBusyRef = useRef(false);

  async function resolveUnknownBarcode(barcode: Barcode) {
    const outcome = await new Promise<LookupOutcome>(resolve => {
      setPendingLookup({ skipLookup: () => resolve({ status: 'skipped' }) });
      lookUpBarcode(barcode).then(resolve);
    });
    setPendingLookup(undefined);
    return navigation.isFocused() ? askForProduct(barcode, outcome) : undefined;
  }

  async function handleBarcode(barcode: Barcode) {
    if (isBusyRef.current) return;

    isBusyRef.current = true;
    haptics.triggerSuccess();
    const product =
      findSavedProduct(barcode) ??
      (await confirmInStoreProduct(barcode)) ??
      (await resolveUnknownBarcode(barcode));
    if (product)
      await openSheet(
        <ScannedProductSheet product={product} listId={listId} />,
      );
    isBusyRef.current = false;
  }

  return { pendingLookup, handleBarcode };
}
