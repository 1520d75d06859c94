import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AmountFields } from '@app/components/forms/AmountFields';
import { SearchField } from '@app/components/forms/SearchField';
import { useTouchPause } from '@app/components/hooks/doubleTap';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { ModalScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import type { ShoppingList } from '@app/data/entities';
import type { ProductCandidate } from '@app/data/products';
import { CandidateResults } from '@app/features/products/components/CandidateResults';
import { useItemSearch } from '@app/features/products/hooks/useItemSearch';
import { useAppSelector } from '@app/redux/hooks';
import { selectList } from '@app/redux/selectors/lists';
import type { ScreenProps } from '@app/routes';

import { AddedItemBar } from '../components/AddedItemBar';
import { ItemSuggestions } from '../components/ItemSuggestions';
import { useAddItem } from '../hooks/useAddItem';
import { useSearchAmount } from '../hooks/useSearchAmount';
import { useSuggestions } from '../hooks/useSuggestions';

function AddItem({ list }: { list: ShoppingList }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suggestions = useSuggestions();
  const { pauseStyle, pauseTouches } = useTouchPause();
  const { fieldProps, parsedItem, search } = useItemSearch();
  const searchAmount = useSearchAmount(parsedItem);
  const { lastAddition, findListedItem, getUsualUnit, addItem } =
    useAddItem(list);

  function handleTextChange(text: string) {
    fieldProps.onChangeText(text);
    if (text === '') searchAmount.resetAmount();
  }

  function addSearchedItem(candidate: ProductCandidate) {
    const amount = searchAmount.getAmount(getUsualUnit(candidate));
    if (amount && addItem(candidate, amount)) handleTextChange('');
  }

  function handleResultSelect(candidate: ProductCandidate) {
    pauseTouches();
    addSearchedItem(candidate);
  }

  function renderFooter() {
    if (search) {
      const [firstResult = search.typedCandidate] = search.results;
      return (
        <AmountFields
          {...searchAmount.getFieldProps(getUsualUnit(firstResult))}
        />
      );
    }
    if (!lastAddition) return null;

    // Every add raises useCount, which resets the bar's quantity field.
    const { item, product } = lastAddition;
    return (
      <AddedItemBar key={`${item.id}/${product.useCount}`} {...lastAddition} />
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
        onPress: () => navigation.navigate('Scanner', { listId: list.id }),
      }}
      onChangeText={handleTextChange}
      onSubmitEditing={() => search && addSearchedItem(search.typedCandidate)}
    />
  );

  return (
    <ModalScreen
      title={t('addItem.title', { list: list.name })}
      toolbar={searchField}
      footer={renderFooter()}
    >
      <View style={[styles.content, pauseStyle]}>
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

export function AddItemScreen({ route }: ScreenProps<'AddItem'>): ReactNode {
  const list = useAppSelector(state => selectList(state, route.params.listId));
  return list ? <AddItem list={list} /> : <DeletedEntityScreen />;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
