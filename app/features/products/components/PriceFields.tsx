import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@app/components/ChipGroup';
import { FramedInput } from '@app/components/forms/TextField';
import type { FieldProps } from '@app/components/forms/useForm';
import { Text } from '@app/components/Text';
import type { Price, PriceInput } from '@app/data/prices';
import type { Unit } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { MAX_BAR_FONT_SCALE } from '@app/theme/metrics';

export const PRICE_KINDS = ['unitPrice', 'totalPrice'] as const;

interface Props extends FieldProps {
  kind: PriceInput['kind'];
  unit: Unit;
  /** The typed price, while it is valid. */
  resolvedPrice: (Price & { totalPrice: number }) | undefined;
  onKindChange(kind: PriceInput['kind']): void;
  onSubmit(): void;
}

/** Takes a unit price or a total, and shows the other figure beside it. */
export function PriceFields({
  kind,
  unit,
  resolvedPrice,
  onKindChange,
  onSubmit,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { currencySymbol, formatMoney, formatPriceInput, formatPriceUnit } =
    useLocale();
  const labels = {
    unitPrice: t('prices.pricePerUnit', { unit: formatPriceUnit(unit) }),
    totalPrice: t('prices.totalPaid'),
  };
  const derivedPrice =
    resolvedPrice &&
    (kind === 'unitPrice'
      ? formatMoney(resolvedPrice.totalPrice)
      : `${formatMoney(resolvedPrice.unitPrice)}/${formatPriceUnit(unit)}`);

  return (
    <View>
      <ChipGroup
        label={t('prices.kind')}
        options={PRICE_KINDS.map(value => ({ value, label: labels[value] }))}
        value={kind}
        onChange={onKindChange}
      />
      <FramedInput
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        label={labels[kind]}
        variant="largeTitle"
        keyboardType="decimal-pad"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        placeholder={formatPriceInput(0)}
        onSubmitEditing={onSubmit}
        style={styles.input}
        leading={
          <Text variant="figure" color="textSecondary">
            {currencySymbol}
          </Text>
        }
        trailing={
          derivedPrice !== undefined && (
            <Text color="textSecondary" style={styles.derivedPrice}>
              = {derivedPrice}
            </Text>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60 },
  derivedPrice: { maxWidth: '45%' },
});
