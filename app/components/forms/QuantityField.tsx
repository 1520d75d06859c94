import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { addDecimals } from '@app/data/decimal';
import { parseQuantity } from '@app/data/numberInput';
import { getQuantityStep, type Unit } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';

import { Spread } from '../Inline';
import { QuantityStepper } from '../QuantityStepper';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextInput } from './TextInput';
import type { FieldProps } from './useForm';

const INPUT_WIDTH = 60;

interface Props extends FieldProps {
  /** Decides the stepper's step. */
  unit: Unit;
  label?: string;
  /** Shown in place of the label. */
  leading?: ReactNode;
  isZeroAllowed?: boolean;
}

/** A stepper whose number can also be typed. */
export function QuantityField({
  unit,
  label,
  leading,
  isZeroAllowed,
  error,
  value,
  onChangeText,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, formatQuantityInput } = useLocale();
  const { fontScale } = useWindowDimensions();
  const name = label ?? t('common.quantity');
  const quantity = parseQuantity(value, locale).value ?? 0;
  const step = getQuantityStep(unit);

  function handleStep(direction: number) {
    onChangeText(
      formatQuantityInput(Math.max(0, addDecimals(quantity, direction * step))),
    );
  }

  return (
    <View>
      <Spread>
        <View style={[styles.label, { flexBasis: 110 * fontScale }]}>
          {leading ?? <Text weight="medium">{name}</Text>}
        </View>
        <QuantityStepper
          name={name}
          canDecrease={quantity > (isZeroAllowed ? 0 : step)}
          onStep={handleStep}
        >
          <View>
            <TextInput
              label={name}
              variant="title"
              keyboardType="decimal-pad"
              selectTextOnFocus
              value={value}
              onChangeText={onChangeText}
              style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
            />
          </View>
        </QuantityStepper>
      </Spread>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingStart: 4 },
  input: { textAlign: 'center' },
});
