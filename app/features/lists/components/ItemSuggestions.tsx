import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { IconTile, ProductTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import type { ListItem, ShoppingList } from '@app/data/entities';
import { getRoundedRestockAmount } from '@app/data/inventory';
import type { ProductCandidate } from '@app/data/products';
import type { Amount } from '@app/data/units';
import { ProductGrid } from '@app/features/products/components/ProductGrid';
import { useLocale } from '@app/i18n/LocaleProvider';

import { useRestock } from '../hooks/useRestock';
import type { Suggestions } from '../hooks/useSuggestions';

const MAX_LOW_STOCK_ROW_COUNT = 8;

interface Props {
  list: ShoppingList;
  suggestions: Suggestions;
  findListedItem(candidate: ProductCandidate): ListItem | undefined;
  onSelect(candidate: ProductCandidate, amount?: Amount): void;
}

export function ItemSuggestions({
  list,
  suggestions,
  findListedItem,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const navigation = useAppNavigation();
  const restockItems = useRestock();
  const { quickPicks, lowStockRows, productsToBuyAgain } = suggestions;
  const hiddenRowCount = lowStockRows.length - MAX_LOW_STOCK_ROW_COUNT;
  const areAllListed = lowStockRows.every(row => findListedItem(row.product));
  const restockAction = {
    label: t('addItem.addAll'),
    onPress: () => restockItems(list, lowStockRows),
  };

  return (
    <>
      <View>
        <Heading
          title={t('addItem.quickPicks')}
          action={{
            icon: 'content-paste',
            label: t('paste.title'),
            onPress: () =>
              navigation.navigate('PasteList', { listId: list.id }),
          }}
        />
        <ProductGrid
          candidates={quickPicks}
          getAddedAmount={findListedItem}
          onSelect={onSelect}
        />
      </View>
      {lowStockRows.length > 0 && (
        <View>
          <Heading
            title={t('inventory.runningLow')}
            action={areAllListed ? undefined : restockAction}
          />
          <Section
            hasPictures
            footnote={
              hiddenRowCount > 0
                ? t('common.moreCount', { count: hiddenRowCount })
                : undefined
            }
          >
            {lowStockRows
              .slice(0, MAX_LOW_STOCK_ROW_COUNT)
              .map(({ item, product }) => (
                <Row
                  key={product.id}
                  title={product.name}
                  subtitle={
                    item.quantity === 0
                      ? t('addItem.noneLeft')
                      : t('addItem.amountLeft', { amount: formatAmount(item) })
                  }
                  picture={<ProductTile product={product} />}
                  accessory={
                    findListedItem(product) ? (
                      <IconTile icon="check" tone="strongAccent" />
                    ) : (
                      <IconTile icon="plus" />
                    )
                  }
                  onPress={() =>
                    onSelect(
                      product,
                      getRoundedRestockAmount({ item, product }),
                    )
                  }
                />
              ))}
          </Section>
        </View>
      )}
      {productsToBuyAgain.length > 0 && (
        <View>
          <Heading title={t('addItem.buyAgain')} />
          <ProductGrid
            candidates={productsToBuyAgain}
            maxRowCount={2}
            getAddedAmount={findListedItem}
            onSelect={onSelect}
          />
        </View>
      )}
    </>
  );
}
