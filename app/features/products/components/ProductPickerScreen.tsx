import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@app/components/EmptyState';
import { SearchField } from '@app/components/forms/SearchField';
import { GroupedList } from '@app/components/rows/GroupedList';
import { GroupLabel } from '@app/components/rows/Section';
import { Screen } from '@app/components/screens/Screen';
import type { Product } from '@app/data/entities';
import { searchProducts } from '@app/data/productSearch';
import { useAppSelector } from '@app/redux/hooks';
import { selectProducts } from '@app/redux/selectors/products';

import { CandidateRow } from './CandidateRow';

interface Props {
  title: string;
  prompt: string;
  excludedProductId?: string;
  onSelect(product: Product): void;
}

/** Lets the user search for and choose one saved product. */
export function ProductPickerScreen({
  title,
  prompt,
  excludedProductId,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const products = searchProducts(useAppSelector(selectProducts), query).filter(
    ({ id }) => id !== excludedProductId,
  );

  return (
    <Screen
      title={title}
      toolbar={
        <SearchField
          label={t('products.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <GroupedList
        hasPictures
        filterKey={query}
        groups={[
          {
            key: 'products',
            header: <GroupLabel title={prompt} />,
            items: products,
          },
        ]}
        getItemKey={product => product.id}
        renderItem={product => (
          <CandidateRow
            candidate={product}
            query={query}
            onPress={() => onSelect(product)}
          />
        )}
        footer={products.length === 0 && <NoSearchResults query={query} />}
      />
    </Screen>
  );
}
