import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { useToday } from '@app/components/hooks/useToday';
import { ProductTile } from '@app/components/PictureTile';
import { FormSheet } from '@app/components/sheets/FormSheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { suggestInventoryFields } from '@app/data/inventory';
import type { ProductCandidate } from '@app/data/products';
import type { Amount } from '@app/data/units';
import { useProductFacts } from '@app/features/products/hooks/useProductFacts';
import { useAppSelector } from '@app/redux/hooks';
import { selectInventoryItem } from '@app/redux/selectors/inventory';
import { operations } from '@app/redux/userDataSlice';

import { useInventoryForm } from '../hooks/useInventoryForm';
import { InventoryFormFields } from './InventoryFormFields';

interface Props {
  candidate: ProductCandidate;
  amount: Amount;
  onAdded(): void;
}

export function AddStockSheet({
  candidate,
  amount,
  onAdded,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const runOperation = useRunOperation();
  const facts = useProductFacts(candidate);
  const today = useToday();
  const stock = useAppSelector(state =>
    selectInventoryItem(state, candidate.id),
  );
  const form = useInventoryForm(
    suggestInventoryFields(candidate, stock, amount, today),
    candidate.packageSize,
  );

  function handleAddPress() {
    const fields = form.validateValues();
    if (!fields) return;
    if (
      !runOperation(
        operations.saveInventoryItem({ candidate, fields }),
        t('inventory.added', { name: candidate.name }),
      )
    )
      return;
    closeSheet();
    onAdded();
  }

  return (
    <FormSheet
      title={candidate.name}
      subtitle={facts}
      picture={<ProductTile product={candidate} size={50} />}
      isDirty={form.isDirty}
      footer={
        <Button
          icon="fridge-outline"
          label={t('inventory.add')}
          onPress={handleAddPress}
        />
      }
    >
      <InventoryFormFields form={form} product={candidate} />
    </FormSheet>
  );
}
