import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AmountFields } from '@app/components/forms/AmountFields';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useIsNarrowLayout } from '@app/components/hooks/useIsNarrowLayout';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { IconButton } from '@app/components/IconButton';
import { ProductTile } from '@app/components/PictureTile';
import { Caption, Text } from '@app/components/Text';
import type { Amount } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import type { Addition } from '../hooks/useAddItem';

/** Edits the amount of the item that was just added. */
export function AddedItemBar({
  item,
  product,
  isFirstUse,
}: Addition): ReactNode {
  const { t } = useTranslation();
  const { formatQuantityInput } = useLocale();
  const runOperation = useRunOperation();
  const isNarrow = useIsNarrowLayout();
  const schemas = useFieldSchemas();
  const [quantityText, setQuantityText] = useState(
    formatQuantityInput(item.quantity),
  );

  function saveAmount(amount: Amount) {
    runOperation(
      operations.updateListItem({
        itemKey: item,
        amount,
        note: item.note,
        isFirstUse,
      }),
    );
  }

  function handleQuantityChange(text: string) {
    setQuantityText(text);
    const { data: quantity } = schemas.quantity.safeParse(text);
    if (quantity) saveAmount({ quantity, unit: item.unit });
  }

  const summary = (
    <View style={styles.summary}>
      {!isNarrow && <ProductTile product={product} />}
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={1}>
          {product.name}
        </Text>
        <Caption color="accent">✓ {t('addItem.added')}</Caption>
      </View>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('common.removeNamed', { name: product.name })}
        onPress={() =>
          runOperation(
            operations.deleteListItem(item),
            t('listItem.removed', { name: product.name }),
          )
        }
      />
    </View>
  );

  return (
    <AmountFields
      leading={summary}
      value={quantityText}
      error={schemas.quantity.safeParse(quantityText).error?.issues[0]?.message}
      unit={item.unit}
      onChangeText={handleQuantityChange}
      onUnitChange={unit => saveAmount({ quantity: item.quantity, unit })}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginEnd: -8,
  },
  texts: { flex: 1 },
});
