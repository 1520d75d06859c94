import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { ProductTile } from '@app/components/PictureTile';
import { MenuSheet } from '@app/components/sheets/MenuSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { toLocalDate } from '@app/data/dates';
import { convertToStockAmount } from '@app/data/inventory';
import { isCheckedBefore } from '@app/data/listItems';
import { getPaidPrice, type ListRow } from '@app/data/listTotals';
import { findRecord } from '@app/data/monthlyTable';
import { PurchasePriceSheet } from '@app/features/prices/components/PurchasePriceSheet';
import { useReduxStore } from '@app/redux/hooks';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { selectListRow } from '@app/redux/selectors/lists';
import {
  selectPurchaseTable,
  selectSettings,
} from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

import { UnitMismatchSheet } from '../components/UnitMismatchSheet';

interface RowActions {
  /** Resolves after the check-off's prompts have closed. */
  checkRow(): Promise<void>;
  uncheckRow(): void;
  editPrice(): void;
  transferRow(): void;
  deleteRow(): void;
}

export function useRowActions(row: ListRow): RowActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getState } = useReduxStore();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const { name } = row.product;
  // An action can follow an operation that this render has not seen yet.
  const getCurrentRow = () => selectListRow(getState(), row.item) ?? row;

  async function promptForPrice(isCheckOffPrompt: boolean) {
    const { item, product } = getCurrentRow();
    const purchase = findRecord(
      selectPurchaseTable(getState()),
      item.purchaseId,
    );
    if (!purchase) return;
    await openSheet(
      <PurchasePriceSheet
        product={product}
        purchase={purchase}
        paidPrice={getPaidPrice(item)}
        isCheckOffPrompt={isCheckOffPrompt}
      />,
    );
  }

  async function checkRow() {
    if (
      !runOperation(
        operations.checkItem(row.item),
        t('listItem.checked', { name }),
      )
    )
      return;
    haptics.triggerLightImpact();

    const { askPriceOnCheck, autoTransfer } = selectSettings(getState());
    if (askPriceOnCheck) await promptForPrice(true);
    if (autoTransfer && !getCurrentRow().item.transferred) {
      await openSheet(
        <UnitMismatchSheet isCheckOffPrompt row={getCurrentRow()} />,
      );
    }
  }

  function uncheckRow() {
    const undoMessage = t('listItem.unchecked', { name });
    const undoPurchase = () =>
      runOperation(operations.uncheckItem(row.item), undoMessage);
    const buyAgain = () =>
      runOperation(operations.reuseItem(row.item), undoMessage);
    if (!isCheckedBefore(row.item, toLocalDate(new Date()))) {
      undoPurchase();
      return;
    }

    openSheet(
      <MenuSheet
        title={name}
        subtitle={t('listItem.checkedEarlier')}
        picture={<ProductTile product={row.product} size={50} />}
        actions={[
          {
            icon: 'repeat',
            label: t('listItem.buyAgain'),
            description: t('listItem.buyAgainDescription'),
            onPress: buyAgain,
          },
          {
            icon: 'undo',
            label: t('listItem.undoPurchase'),
            description: t('listItem.undoPurchaseDescription'),
            isDestructive: true,
            onPress: undoPurchase,
          },
        ]}
      />,
    );
  }

  function transferRow() {
    const { item, product } = getCurrentRow();
    if (item.transferred) return;

    const amount = convertToStockAmount(
      item,
      product,
      selectInventoryItem(getState(), product.id),
    );
    if (amount)
      runOperation(
        operations.transferItem({ itemKey: item, amount }),
        t('inventory.added', { name }),
      );
    else openSheet(<UnitMismatchSheet row={{ item, product }} />);
  }

  return {
    checkRow,
    uncheckRow,
    transferRow,
    editPrice: () => promptForPrice(false),
    deleteRow: () =>
      runOperation(
        operations.deleteListItem(row.item),
        t('listItem.removed', { name }),
      ),
  };
}
