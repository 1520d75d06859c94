import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@app/components/forms/SearchField';
import { Heading } from '@app/components/rows/Section';
import { ModalScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import {
  completeAmount,
  getQuickPickCandidates,
} from '@app/data/productCandidates';
import {
  findCandidateProduct,
  type ProductCandidate,
} from '@app/data/products';
import { CandidateResults } from '@app/features/products/components/CandidateResults';
import { ProductGrid } from '@app/features/products/components/ProductGrid';
import { useItemSearch } from '@app/features/products/hooks/useItemSearch';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectInventoryTable,
  selectProductTable,
} from '@app/redux/selectors/tables';

import { AddStockSheet } from '../components/AddStockSheet';

export function AddInventoryItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, region } = useLocale();
  const openSheet = useOpenSheet();
  const { fieldProps, parsedItem, search } = useItemSearch();
  const products = useAppSelector(selectProductTable);
  const inventory = useAppSelector(selectInventoryTable);
  const [quickPicks] = useState(() =>
    getQuickPickCandidates(products, { language, region }),
  );

  function findStock(candidate: ProductCandidate) {
    const product = findCandidateProduct(products, candidate);
    return product && inventory[product.id];
  }

  function handleSelect(selectedCandidate: ProductCandidate) {
    const candidate =
      findCandidateProduct(products, selectedCandidate) ?? selectedCandidate;
    const amount = completeAmount(parsedItem, candidate.defaultUnit);
    openSheet(
      <AddStockSheet
        candidate={candidate}
        amount={amount}
        onAdded={() => fieldProps.onChangeText('')}
      />,
    );
  }

  const searchField = (
    <SearchField
      {...fieldProps}
      autoFocus
      label={t('addItem.searchLabel')}
      placeholder={t('addItem.searchPlaceholder')}
      onSubmitEditing={() => search && handleSelect(search.typedCandidate)}
    />
  );

  return (
    <ModalScreen title={t('inventory.add')} toolbar={searchField}>
      <ScrollContent>
        {search ? (
          <CandidateResults
            search={search}
            query={parsedItem.name}
            onSelect={handleSelect}
          />
        ) : (
          <View>
            <Heading title={t('addItem.quickPicks')} />
            <ProductGrid
              candidates={quickPicks}
              getAddedAmount={findStock}
              onSelect={handleSelect}
            />
          </View>
        )}
      </ScrollContent>
    </ModalScreen>
  );
}
