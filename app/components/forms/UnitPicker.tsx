import type { ReactNode } from 'react';
import union from 'lodash-es/union';
import { useTranslation } from 'react-i18next';

import { getUnitsForRegion, type Unit } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

import { ChipGroup } from '../ChipGroup';

interface Props {
  unit: Unit | undefined;
  isUnitAllowed?(unit: Unit): boolean;
  onChange(unit: Unit): void;
}

export function UnitPicker({
  unit,
  isUnitAllowed = () => true,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { region, formatUnit } = useLocale();
  const units = union(
    getUnitsForRegion(region).filter(isUnitAllowed),
    unit && [unit],
  );

  return (
    <ChipGroup
      label={t('common.unit')}
      options={units.map(value => ({ value, label: formatUnit(value) }))}
      value={unit}
      onChange={onChange}
    />
  );
}
