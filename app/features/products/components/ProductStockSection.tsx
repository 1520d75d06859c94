import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { FieldRow } from '@app/components/forms/FieldRow';
import { UnitPicker } from '@app/components/forms/UnitPicker';
import { GroupLabel, Section } from '@app/components/rows/Section';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { parsePrice, parseQuantity } from '@app/data/numberInput';
import { convertPrice } from '@app/data/prices';
import {
  convertQuantity,
  getPriceUnit,
  getUnitsForRegion,
  type Unit,
} from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

import type { ProductForm } from '../hooks/useProductForm';
import { useUnitBoundField } from '../hooks/useUnitBoundField';

function PackageUnitChip({
  unit,
  onChange,
}: {
  unit: Unit;
  onChange(unit: Unit): void;
}) {
  const { t } = useTranslation();
  const { region, formatUnit } = useLocale();
  const openSheet = useOpenSheet();
  const options = getUnitsForRegion(region)
    .filter(value => value !== 'pack')
    .map(value => ({ value, label: formatUnit(value) }));

  return (
    <Chip
      aria-label={t('productForm.packageUnit', { unit: formatUnit(unit) })}
      label={formatUnit(unit)}
      tone="neutral"
      trailingIcon="chevron-down"
      onPress={() =>
        openSheet(
          <ChoiceSheet
            title={t('common.unit')}
            options={options}
            value={unit}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}

export function ProductStockSection({
  form,
}: {
  form: ProductForm;
}): ReactNode {
  const { t } = useTranslation();
  const {
    locale,
    currency,
    currencySymbol,
    formatAmount,
    formatPriceInput,
    formatPriceUnit,
    formatQuantityInput,
    formatUnit,
  } = useLocale();
  const { values, packageSize, mismatchedStock, setValues, getFieldProps } =
    form;
  const { defaultUnit } = values;

  function convertPriceText(text: string, sourceUnit: Unit, targetUnit: Unit) {
    const { value: unitPrice } = parsePrice(text, locale, currency);
    if (unitPrice === undefined) return text;
    return formatPriceInput(
      convertPrice(
        { unitPrice, unit: getPriceUnit(sourceUnit) },
        getPriceUnit(targetUnit),
        packageSize,
      ),
    );
  }

  function convertQuantityText(text: string, unit: Unit, targetUnit: Unit) {
    const { value: quantity } = parseQuantity(text, locale);
    if (quantity === undefined) return text;
    return formatQuantityInput(
      convertQuantity({ quantity, unit }, targetUnit, packageSize),
    );
  }

  const targetPrice = useUnitBoundField(
    getFieldProps('targetPrice'),
    defaultUnit,
    convertPriceText,
  );
  const threshold = useUnitBoundField(
    getFieldProps('lowStockThreshold'),
    defaultUnit,
    convertQuantityText,
  );
  const numberProps = {
    keyboardType: 'decimal-pad',
    placeholder: '–',
  } as const;

  function handleUnitChange(unit: Unit) {
    setValues({ defaultUnit: unit, stockQuantity: '' });
    targetPrice.handleUnitChange(unit);
    threshold.handleUnitChange(unit);
  }

  return (
    <>
      <View>
        <GroupLabel title={t('productForm.defaultUnit')} />
        <UnitPicker unit={defaultUnit} onChange={handleUnitChange} />
      </View>
      <Section title={t('productForm.priceAndStock')}>
        {mismatchedStock && (
          <FieldRow
            label={t('products.atHome')}
            {...numberProps}
            suffix={formatUnit(defaultUnit)}
            warning={t('mismatch.question', {
              amount: formatAmount(mismatchedStock),
              unit: formatUnit(defaultUnit),
            })}
            {...getFieldProps('stockQuantity')}
          />
        )}
        <FieldRow
          label={t('productForm.targetPrice')}
          suffix={`${currencySymbol}/${formatPriceUnit(defaultUnit)}`}
          {...numberProps}
          {...targetPrice.fieldProps}
        />
        <FieldRow
          label={t('productForm.packageSize')}
          suffix={
            <PackageUnitChip
              unit={values.packageUnit}
              onChange={packageUnit => setValues({ packageUnit })}
            />
          }
          {...numberProps}
          {...getFieldProps('packageQuantity')}
        />
        <FieldRow
          label={t('productForm.threshold')}
          suffix={formatUnit(defaultUnit)}
          {...numberProps}
          {...threshold.fieldProps}
        />
        <SwitchRow
          title={t('products.pin')}
          isOn={values.pinned}
          onChange={pinned => setValues({ pinned })}
        />
      </Section>
    </>
  );
}
