import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AmountFields } from '@app/components/forms/AmountFields';
import { SearchField } from '@app/components/forms/SearchField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { announceMessage } from '@app/components/hooks/useAnnouncement';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { ModalScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { completeAmount } from '@app/data/productCandidates';
import {
  findCandidateProduct,
  type ProductCandidate,
} from '@app/data/products';
import type { Amount, Unit } from '@app/data/units';
import { CandidateResults } from '@app/features/products/components/CandidateResults';
import { useItemSearch } from '@app/features/products/hooks/useItemSearch';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectList, selectListItems } from '@app/redux/selectors/lists';
import { selectProductTable } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/ServicesContext';

import { AddedItemBar } from '../components/AddedItemBar';
import { ItemSuggestions } from '../components/ItemSuggestions';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useSuggestions } from '../hooks/useSuggestions';

export function AddItemScreen({
  navigation,
  route,
}: ScreenProps<'AddItem'>): ReactNode {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { formatQuantityInput } = useLocale();
  const { haptics } = useServices();
  const { getState } = useReduxStore();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const suggestions = useSuggestions();
  const { guardStyle, startGuard } = useDoubleTapGuard();
  const { fieldProps, parsedItem, search } = useItemSearch();
  const list = useAppSelector(state => selectList(state, listId));
  const items = useAppSelector(state => selectListItems(state, listId));
  const products = useAppSelector(selectProductTable);
  // Set through the bottom bar, it replaces any amount in the typed text.
  const [chosenAmount, setChosenAmount] = useState<{
    text: string;
    unit: Unit;
  }>();
  const [lastAddition, setLastAddition] = useState<{
    itemId?: string;
    isFirstUse: boolean;
  }>();
  if (!list) return <DeletedEntityScreen />;

  const listName = list.name;
  const chosenQuantity =
    chosenAmount && schemas.quantity.safeParse(chosenAmount.text);

  function findListedItem(candidate: ProductCandidate) {
    const productId = findCandidateProduct(products, candidate)?.id;
    return items.find(item => item.productId === productId && !item.checked);
  }

  function getAmount(candidate: ProductCandidate): Amount {
    const searchAmount = chosenAmount
      ? { quantity: chosenQuantity?.data, unit: chosenAmount.unit }
      : parsedItem;
    return completeAmount(
      search ? searchAmount : {},
      findListedItem(candidate)?.unit ?? candidate.defaultUnit,
    );
  }

  function addItem(candidate: ProductCandidate, amount = getAmount(candidate)) {
    if (search && chosenQuantity?.error) return;
    if (
      !runOperation(
        operations.addListItems({ listId, entries: [{ candidate, amount }] }),
      )
    )
      return;

    const changedItem = selectListItems(getState(), listId).find(
      item => !items.includes(item),
    );
    setLastAddition({
      itemId: changedItem?.id,
      isFirstUse: !findCandidateProduct(products, candidate),
    });
    handleTextChange('');
    haptics.triggerLightImpact();
    announceMessage(
      t('addToList.addedProduct', { name: candidate.name, list: listName }),
    );
  }

  function handleResultSelect(candidate: ProductCandidate) {
    startGuard();
    addItem(candidate);
  }

  function handleTextChange(text: string) {
    fieldProps.onChangeText(text);
    if (text === '') setChosenAmount(undefined);
  }

  function renderFooter() {
    if (search) {
      const { quantity, unit } = getAmount(
        search.results[0] ?? search.typedCandidate,
      );
      const text = chosenAmount?.text ?? formatQuantityInput(quantity);
      return (
        <AmountFields
          value={text}
          error={chosenQuantity?.error?.issues[0]?.message}
          unit={unit}
          onChangeText={newText => setChosenAmount({ text: newText, unit })}
          onUnitChange={newUnit => setChosenAmount({ text, unit: newUnit })}
        />
      );
    }

    const item = items.find(({ id }) => id === lastAddition?.itemId);
    const product = item && products[item.productId];
    if (!lastAddition || !product) return null;
    return (
      <AddedItemBar
        key={`${item.id}/${product.useCount}`}
        item={item}
        product={product}
        isFirstUse={lastAddition.isFirstUse}
      />
    );
  }

  const searchField = (
    <SearchField
      {...fieldProps}
      autoFocus
      label={t('addItem.searchLabel')}
      placeholder={t('addItem.searchPlaceholder')}
      returnKeyType="done"
      blurOnSubmit={false}
      action={{
        icon: 'barcode-scan',
        label: t('scanner.title'),
        onPress: () => navigation.navigate('Scanner', { listId }),
      }}
      onChangeText={handleTextChange}
      onSubmitEditing={() => search && addItem(search.typedCandidate)}
    />
  );

  return (
    <ModalScreen
      title={t('addItem.title', { list: list.name })}
      toolbar={searchField}
      footer={renderFooter()}
    >
      <View style={[styles.content, guardStyle]}>
        <ScrollContent key={search ? 'results' : 'suggestions'}>
          {search ? (
            <CandidateResults
              search={search}
              query={parsedItem.name}
              onSelect={handleResultSelect}
            />
          ) : (
            <ItemSuggestions
              list={list}
              suggestions={suggestions}
              findListedItem={findListedItem}
              onSelect={addItem}
            />
          )}
        </ScrollContent>
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
