import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { Section } from '@app/components/rows/Section';
import { FormScreen } from '@app/components/screens/FormScreen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { formatBarcode } from '@app/data/barcode';
import { createLookupCandidate } from '@app/data/productCandidates';
import { ProductDetailsSection } from '@app/features/products/components/ProductDetailsSection';
import { ProductNameCard } from '@app/features/products/components/ProductNameCard';
import { ProductStockSection } from '@app/features/products/components/ProductStockSection';
import { useProductForm } from '@app/features/products/hooks/useProductForm';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectProducts } from '@app/redux/selectors/products';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

import { LookupCredit } from '../components/LookupCredit';

export function ScannedProductFormScreen({
  navigation,
  route,
}: ScreenProps<'ScannedProductForm'>): ReactNode {
  const { barcode, outcome } = route.params;
  const { t } = useTranslation();
  const { language } = useLocale();
  const isFocused = useIsFocused();
  const runOperation = useRunOperation();
  const hasProducts = useAppSelector(selectProducts).length > 0;
  const candidate = createLookupCandidate(outcome, language);
  const form = useProductForm(candidate, formatBarcode(barcode.gtin));

  function saveProduct() {
    const result = form.validateValues();
    return (
      result !== undefined &&
      runOperation(operations.addProduct({ ...candidate, ...result.fields }))
    );
  }

  return (
    <FormScreen
      title={t('products.new')}
      // LinkBarcodeScreen closes this form without a confirmation.
      isDirty={form.isDirty && isFocused}
      hasErrors={form.hasVisibleErrors}
      onSave={saveProduct}
    >
      <ScrollContent>
        <ProductNameCard isNew form={form} />
        <LookupCredit status={outcome.status} />
        {hasProducts && (
          <Section>
            <NavigationRow
              icon="link-variant"
              title={t('scanner.link')}
              onPress={() => navigation.navigate('LinkBarcode', { barcode })}
            />
          </Section>
        )}
        <ProductDetailsSection form={form} />
        <ProductStockSection form={form} />
      </ScrollContent>
    </FormScreen>
  );
}
