import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '@app/components/hooks/useIsNarrowLayout';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { QuantityStepper } from '@app/components/QuantityStepper';
import { DeletableRow } from '@app/components/rows/DeletableRow';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { StockRow } from '@app/data/inventory';
import { getQuantityStep } from '@app/data/units';
import { useLocale } from '@app/i18n/LocaleProvider';
import { operations } from '@app/redux/userDataSlice';

import { InventoryItemSheet } from './InventoryItemSheet';
import { StockStatus } from './StockStatus';

interface Props {
  row: StockRow;
  /** Called with the row as it is before the step. */
  onStep(row: StockRow): void;
}

export const InventoryRow = memo(function InventoryRow({
  row,
  onStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { item, product } = row;
  const { id: productId, name } = product;
  const amount = formatAmount(item);
  const openEditor = () => openSheet(<InventoryItemSheet row={row} />);

  function handleStep(direction: number) {
    onStep(row);
    runOperation(
      operations.adjustStock({
        productId,
        difference: direction * getQuantityStep(item.unit),
      }),
    );
  }

  return (
    <DeletableRow
      itemId={item.id}
      title={name}
      subtitle={<StockStatus row={row} />}
      picture={!isNarrow && <ProductTile product={product} />}
      wideControl={
        <View style={styles.stepper}>
          <QuantityStepper
            name={name}
            canDecrease={item.quantity > 0}
            onStep={handleStep}
          >
            <Touchable
              aria-label={t('inventory.editAmount', { name, amount })}
              onPress={openEditor}
              style={styles.amount}
            >
              <Text variant="label" weight="semibold" isCentered>
                {amount}
              </Text>
            </Touchable>
          </QuantityStepper>
        </View>
      }
      onPress={openEditor}
      onDelete={() =>
        runOperation(
          operations.deleteInventoryItem(productId),
          t('inventory.removed', { name }),
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  stepper: { paddingEnd: 6 },
  amount: { justifyContent: 'center', minWidth: 52 },
});
