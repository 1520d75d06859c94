import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import without from 'lodash-es/without';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@app/components/forms/FieldRow';
import { IconButton } from '@app/components/IconButton';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { Row } from '@app/components/rows/Row';
import { Section } from '@app/components/rows/Section';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { formatBarcode } from '@app/data/barcode';
import { useLocale } from '@app/i18n/LocaleProvider';

import type { ProductForm } from '../hooks/useProductForm';
import { CategorySheet } from './CategorySheet';

interface Props {
  form: ProductForm;
  onScanPress?(): void;
}

export function ProductDetailsSection({ form, onScanPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatCategory } = useLocale();
  const openSheet = useOpenSheet();
  const { values, setValues, getFieldProps } = form;

  return (
    <Section title={t('productForm.details')}>
      <FieldRow
        label={t('productForm.brand')}
        placeholder={t('common.optional')}
        {...getFieldProps('brand')}
      />
      <NavigationRow
        title={t('productForm.category')}
        value={formatCategory(values.category)}
        onPress={() =>
          openSheet(
            <CategorySheet
              category={values.category}
              onSelect={category => setValues({ category })}
            />,
          )
        }
      />
      {values.savedBarcodes.map(gtin => (
        <Row
          key={gtin}
          title={formatBarcode(gtin)}
          subtitle={t('productForm.barcode')}
          control={
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('productForm.removeBarcode', {
                barcode: formatBarcode(gtin),
              })}
              onPress={() =>
                setValues({
                  savedBarcodes: without(values.savedBarcodes, gtin),
                })
              }
            />
          }
        />
      ))}
      <FieldRow
        label={t(
          values.savedBarcodes.length > 0
            ? 'productForm.anotherBarcode'
            : 'productForm.barcode',
        )}
        keyboardType="number-pad"
        placeholder={t('common.optional')}
        suffix={
          onScanPress && (
            <View style={styles.scanButton}>
              <IconButton
                icon="barcode-scan"
                label={t('scanner.title')}
                onPress={onScanPress}
              />
            </View>
          )
        }
        {...getFieldProps('newBarcode')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  scanButton: { marginEnd: -12, marginStart: -8 },
});
