import type { ReactNode } from 'react';
import union from 'lodash-es/union';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { Product } from '@app/data/entities';
import { ProductPickerScreen } from '@app/features/products/components/ProductPickerScreen';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

export function LinkBarcodeScreen({
  navigation,
  route,
}: ScreenProps<'LinkBarcode'>): ReactNode {
  const { code, gtin } = route.params.barcode;
  const { t } = useTranslation();
  const runOperation = useRunOperation();

  function linkBarcode({ id: productId, barcodes }: Product) {
    if (!navigation.isFocused()) return;
    runOperation(
      operations.updateProduct({
        productId,
        changes: { barcodes: union(barcodes, [gtin]) },
      }),
    );
    // Also closes the product form below this screen.
    navigation.pop(2);
  }

  return (
    <ProductPickerScreen
      title={t('scanner.linkTitle')}
      prompt={t('scanner.linkPrompt', { barcode: code })}
      onSelect={linkBarcode}
    />
  );
}
