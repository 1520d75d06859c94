import { useRef, useState } from 'react';
import without from 'lodash-es/without';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import type { Barcode } from '@app/data/barcode';
import type { LookupOutcome } from '@app/data/lookupCache';
import { createLookupCandidate } from '@app/data/productCandidates';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useServices } from '@app/services/ServicesContext';

import { useBarcodeLookup } from './useBarcodeLookup';
import type { BatchAdditions } from './useBatchAdditions';
import { useIdentifyBarcode } from './useIdentifyBarcode';

interface BatchScan {
  /** The reads that have no product yet. */
  queuedCount: number;
  handleBarcode(barcode: Barcode): Promise<void>;
  /** Opens one form per queued code, until one is cancelled. */
  nameQueuedBarcodes(): Promise<void>;
}

export function useBatchScan({
  addSavedProduct,
  addNewProduct,
}: BatchAdditions): BatchScan {
  const { language } = useLocale();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const lookUpBarcode = useBarcodeLookup();
  const {
    findSavedProduct,
    findInStoreProduct,
    confirmInStoreProduct,
    askForProduct,
  } = useIdentifyBarcode();
  const [queuedReads, setQueuedReads] = useState<{ barcode: Barcode }[]>([]);
  const outcomesRef = useRef(new Map<object, LookupOutcome>());

  async function handleBarcode(barcode: Barcode) {
    haptics.triggerSuccess();
    const savedProduct = findSavedProduct(barcode);
    if (savedProduct) return addSavedProduct(savedProduct);

    const read = { barcode };
    setQueuedReads(reads => [...reads, read]);
    // The saved product is offered when the queue is named.
    if (findInStoreProduct(barcode)) return;

    const outcome = await lookUpBarcode(barcode);
    // An outcome is already set if naming started before the response arrived.
    if (outcomesRef.current.has(read) || !navigation.isFocused()) return;

    outcomesRef.current.set(read, outcome);
    if (!outcome.name) return;

    // A second read of the same code can have created the product meanwhile.
    const createdProduct = findSavedProduct(barcode);
    if (createdProduct) addSavedProduct(createdProduct);
    else
      addNewProduct({
        ...createLookupCandidate(outcome, language),
        barcodes: [barcode.gtin],
      });
    setQueuedReads(reads => without(reads, read));
  }

  async function nameQueuedBarcodes() {
    const entries = queuedReads.map(read => {
      const outcome = outcomesRef.current.get(read) ?? { status: 'skipped' };
      outcomesRef.current.set(read, outcome);
      return { read, outcome };
    });

    for (const { read, outcome } of entries) {
      const { barcode } = read;
      const product =
        findSavedProduct(barcode) ??
        (await confirmInStoreProduct(barcode)) ??
        (await askForProduct(barcode, outcome));
      // A cancelled code moves to the end, so that the others can be named first.
      setQueuedReads(reads =>
        product ? without(reads, read) : [...without(reads, read), read],
      );
      if (!product) return;
      addSavedProduct(product);
    }
  }

  return { queuedCount: queuedReads.length, handleBarcode, nameQueuedBarcodes };
}
