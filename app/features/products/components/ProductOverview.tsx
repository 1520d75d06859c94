import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { FigureTiles } from '@app/components/FigureTiles';
import { ProductTile } from '@app/components/PictureTile';
import { Text } from '@app/components/Text';
import type { Product } from '@app/data/entities';
import { isLowStock } from '@app/data/inventory';
import { getTargetPrice } from '@app/data/prices';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectInventoryItem } from '@app/redux/selectors/inventory';

export function ProductOverview({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatCategory, formatPrice } = useLocale();
  const stock = useAppSelector(state => selectInventoryItem(state, product.id));
  const lastPrice = useAppSelector(state =>
    selectPriceHistory(state, product.id).at(-1),
  );
  const targetPrice = getTargetPrice(product);
  const { brand, category, packageSize } = product;

  return (
    <>
      <View style={styles.identity}>
        <ProductTile product={product} size={72} />
        <View style={styles.texts}>
          <Text role="heading" variant="figure">
            {product.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {joinDetails(
              brand,
              formatCategory(category),
              packageSize &&
                t('products.packageOf', { amount: formatAmount(packageSize) }),
            )}
          </Text>
        </View>
      </View>
      <FigureTiles
        figures={[
          lastPrice && {
            label: t('products.lastPrice'),
            value: formatPrice(lastPrice),
          },
          targetPrice && {
            label: t('products.target'),
            value: formatPrice(targetPrice),
          },
          stock && {
            label: t(
              isLowStock({ item: stock, product })
                ? 'inventory.runningLow'
                : 'products.atHome',
            ),
            value: formatAmount(stock),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
