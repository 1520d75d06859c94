import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Unit } from '@app/data/units';

import { QuantityField } from './QuantityField';
import { UnitPicker } from './UnitPicker';

interface Props extends ComponentProps<typeof QuantityField> {
  isUnitAllowed?(unit: Unit): boolean;
  onUnitChange(unit: Unit): void;
}

export function AmountFields({
  isUnitAllowed,
  onUnitChange,
  ...quantityProps
}: Props): ReactNode {
  return (
    <View>
      <QuantityField {...quantityProps} />
      <UnitPicker
        unit={quantityProps.unit}
        isUnitAllowed={isUnitAllowed}
        onChange={onUnitChange}
      />
    </View>
  );
}
