import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoSearchResults } from '@app/components/EmptyState';
import { useCollapsibleSearch } from '@app/components/forms/useCollapsibleSearch';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { IconButton } from '@app/components/IconButton';
import { GroupedList } from '@app/components/rows/GroupedList';
import { Footnote, Heading } from '@app/components/rows/Section';
import { TabScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { createProductMatcher } from '@app/data/productSearch';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import {
  PRODUCT_SORT_ORDERS,
  type ProductSortOrder,
  selectSortedProducts,
} from '@app/redux/selectors/prices';

import { ProductPriceRow } from '../components/ProductPriceRow';
import { SpendingCard } from '../components/SpendingCard';

export function PricesScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { query, searchButton, searchField } = useCollapsibleSearch(
    t('products.search'),
  );
  const [sortOrder, setSortOrder] = useState<ProductSortOrder>('mostBought');
  const allProducts = useAppSelector(state =>
    selectSortedProducts(state, sortOrder, locale),
  );
  const createAction = {
    icon: 'plus',
    label: t('products.new'),
    onPress: () => navigation.navigate('ProductForm', {}),
  } as const;

  if (allProducts.length === 0) {
    return (
      <TabScreen title={t('tabs.prices')}>
        <ScrollContent>
          <EmptyState
            illustration="tag"
            title={t('prices.emptyTitle')}
            message={t('prices.emptyMessage')}
            action={createAction}
          />
        </ScrollContent>
      </TabScreen>
    );
  }

  function handleSortPress() {
    const options = PRODUCT_SORT_ORDERS.map(value => ({
      value,
      label: t(`prices.sortOrders.${value}`),
    }));
    openSheet(
      <ChoiceSheet
        title={t('prices.sortBy')}
        options={options}
        value={sortOrder}
        onSelect={setSortOrder}
      />,
    );
  }

  const products = query
    ? allProducts.filter(createProductMatcher(query))
    : allProducts;
  const sortAction = {
    icon: 'swap-vertical',
    label: t(`prices.sortOrders.${sortOrder}`),
    onPress: handleSortPress,
  } as const;

  return (
    <TabScreen
      title={t('tabs.prices')}
      toolbar={searchField}
      actions={
        <>
          {searchButton}
          <IconButton {...createAction} />
        </>
      }
    >
      <GroupedList
        hasPictures
        filterKey={query}
        groups={[
          {
            key: 'products',
            header: <Heading title={t('products.title')} action={sortAction} />,
            items: products,
          },
        ]}
        getItemKey={product => product.id}
        renderItem={product => <ProductPriceRow product={product} />}
        header={!searchField && <SpendingCard />}
        footer={
          products.length > 0 ? (
            <Footnote>{t('prices.changeFootnote')}</Footnote>
          ) : (
            <NoSearchResults query={query} />
          )
        }
      />
    </TabScreen>
  );
}
