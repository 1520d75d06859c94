import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { ChipGroup } from '@app/components/ChipGroup';
import { AmountFields } from '@app/components/forms/AmountFields';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { GroupLabel } from '@app/components/rows/Section';
import { DateSheet } from '@app/components/sheets/DateSheet';
import { SheetRows } from '@app/components/sheets/Sheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { canStockInUnit } from '@app/data/inventory';
import type { ProductCandidate } from '@app/data/products';
import { useLocale } from '@app/i18n/LocaleProvider';

import type { InventoryForm } from '../hooks/useInventoryForm';
import { useLocationOptions } from '../hooks/useLocationOptions';
import { LocationNameSheet } from './LocationNameSheet';

interface Props {
  form: InventoryForm;
  product: ProductCandidate;
  /** Rows after the use-by date. */
  children?: ReactNode;
}

export function InventoryFormFields({
  form,
  product,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const openSheet = useOpenSheet();
  const locationOptions = useLocationOptions();
  const { values, setValues } = form;
  const setLocation = (location: string) => setValues({ location });

  function handleExpiryPress() {
    openSheet(
      <DateSheet
        title={t('inventory.expiryDate')}
        date={values.expiryDate}
        onSelect={expiryDate => setValues({ expiryDate })}
        onClear={() => setValues({ expiryDate: undefined })}
      />,
    );
  }

  return (
    <>
      <AmountFields
        {...form.getFieldProps('quantity')}
        isZeroAllowed
        label={t('products.atHome')}
        unit={values.unit}
        isUnitAllowed={unit => canStockInUnit(product, unit)}
        onUnitChange={form.changeUnit}
      />
      <View>
        <GroupLabel title={t('locations.location')} />
        <ChipGroup
          label={t('locations.location')}
          options={locationOptions}
          value={values.location}
          onChange={setLocation}
        >
          <Chip
            icon="plus"
            tone="accent"
            label={t('locations.new')}
            onPress={() =>
              openSheet(<LocationNameSheet onSaved={setLocation} />)
            }
          />
        </ChipGroup>
      </View>
      <SheetRows>
        <NavigationRow
          icon="calendar-outline"
          title={t('inventory.expiryDate')}
          value={
            values.expiryDate
              ? formatDate(values.expiryDate, 'medium')
              : t('common.optional')
          }
          onPress={handleExpiryPress}
        />
        {children}
      </SheetRows>
    </>
  );
}
