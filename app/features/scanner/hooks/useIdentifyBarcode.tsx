import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import {
  type Barcode,
  findProductByBarcode,
  findProductByInStorePrefix,
} from '@app/data/barcode';
import type { Product } from '@app/data/entities';
import type { LookupOutcome } from '@app/data/lookupCache';
import { useReduxStore } from '@app/redux/hooks';
import { selectProducts } from '@app/redux/selectors/products';

interface BarcodeIdentification {
  findSavedProduct(barcode: Barcode): Product | undefined;
  findInStoreProduct(barcode: Barcode): Product | undefined;
  /** Asks whether an in-store code is the saved product with the same prefix. */
  confirmInStoreProduct(barcode: Barcode): Promise<Product | undefined>;
  /** Opens the product form. Resolves to the saved or linked product, if any. */
  askForProduct(
    barcode: Barcode,
    outcome: LookupOutcome,
  ): Promise<Product | undefined>;
}

export function useIdentifyBarcode(): BarcodeIdentification {
  const { t } = useTranslation();
  const { getState } = useReduxStore();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();

  function findSavedProduct({ gtin }: Barcode) {
    return findProductByBarcode(selectProducts(getState()), gtin);
  }

  function findInStoreProduct({ gtin }: Barcode) {
    return findProductByInStorePrefix(selectProducts(getState()), gtin);
  }

  async function confirmInStoreProduct(barcode: Barcode) {
    const product = findInStoreProduct(barcode);
    if (!product) return undefined;

    let confirmedProduct: Product | undefined;
    await openSheet(
      <ConfirmationSheet
        title={t('scanner.inStoreTitle', { name: product.name })}
        message={t('scanner.inStoreMessage')}
        confirmLabel={t('scanner.inStoreConfirm')}
        cancelLabel={t('scanner.inStoreReject')}
        onConfirm={() => (confirmedProduct = product)}
      />,
    );
    return confirmedProduct;
  }

  function askForProduct(barcode: Barcode, outcome: LookupOutcome) {
    const previousProducts = new Set(selectProducts(getState()));
    // The user can change or clear the barcode before saving.
    const findChangedProduct = () =>
      selectProducts(getState()).find(
        product => !previousProducts.has(product),
      );

    return new Promise<Product | undefined>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(findChangedProduct());
      });
      navigation.navigate('ScannedProductForm', { barcode, outcome });
    });
  }

  return {
    findSavedProduct,
    findInStoreProduct,
    confirmInStoreProduct,
    askForProduct,
  };
}
