import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { FormScreen } from '@app/components/screens/FormScreen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { type Barcode, formatBarcode } from '@app/data/barcode';
import { useAppSelector } from '@app/redux/hooks';
import { selectProduct } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

import { ProductDetailsSection } from '../components/ProductDetailsSection';
import { ProductNameCard } from '../components/ProductNameCard';
import { ProductStockSection } from '../components/ProductStockSection';
import { useProductForm } from '../hooks/useProductForm';

export function ProductFormScreen({
  navigation,
  route,
}: ScreenProps<'ProductForm'>): ReactNode {
  const { productId, scannedBarcode } = route.params;
  const { t } = useTranslation();
  const runOperation = useRunOperation();
  const product = useAppSelector(state => selectProduct(state, productId));
  const form = useProductForm(product ?? { name: '', defaultUnit: 'pcs' });

  const fillBarcode = useEffectEvent(({ gtin }: Barcode) =>
    form.setValues({ newBarcode: formatBarcode(gtin) }),
  );
  useEffect(() => {
    if (scannedBarcode) fillBarcode(scannedBarcode);
  }, [scannedBarcode]);

  if (productId && !product) return <DeletedEntityScreen />;

  function saveProduct() {
    const result = form.validateValues();
    if (!result) return false;

    const { fields, stockQuantity } = result;
    return productId
      ? runOperation(
          operations.updateProduct({
            productId,
            changes: fields,
            stockQuantity,
          }),
        )
      : runOperation(
          operations.addProduct(fields),
          t('products.created', { name: fields.name }),
        );
  }

  return (
    <FormScreen
      title={t(product ? 'productForm.editTitle' : 'products.new')}
      isDirty={form.isDirty}
      hasErrors={form.hasVisibleErrors}
      onSave={saveProduct}
    >
      <ScrollContent>
        <ProductNameCard form={form} isNew={!product} />
        <ProductDetailsSection
          form={form}
          onScanPress={() => navigation.navigate('BarcodeCapture')}
        />
        <ProductStockSection form={form} />
      </ScrollContent>
    </FormScreen>
  );
}
