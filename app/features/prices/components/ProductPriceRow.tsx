import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { ProductTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Caption, PriceText } from '@app/components/Text';
import type { Product } from '@app/data/entities';
import { calculatePriceChange, type StorePrice } from '@app/data/priceHistory';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStorePrices } from '@app/redux/selectors/history';

function LatestPrice({ storePrice }: { storePrice: StorePrice }) {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useLocale();
  const change = calculatePriceChange(storePrice) ?? 0;
  const percent = formatPercent(Math.abs(change));
  const hasRisen = change > 0;

  return (
    <>
      <PriceText>{formatPrice(storePrice.latest)}</PriceText>
      {change !== 0 && (
        <Caption
          role="img"
          aria-label={t(hasRisen ? 'prices.rise' : 'prices.drop', { percent })}
          color={hasRisen ? 'warning' : 'accent'}
        >
          {hasRisen ? '↑' : '↓'} {percent}
        </Caption>
      )}
    </>
  );
}

export const ProductPriceRow = memo(function ProductPriceRow({
  product,
}: {
  product: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { formatStore } = useLocale();
  const navigation = useAppNavigation();
  const [storePrice] = useAppSelector(state =>
    selectStorePrices(state, product),
  );

  function getSubtitle() {
    if (!storePrice) return t('prices.none');
    const store = formatStore(storePrice.store);
    return storePrice.isCheapest ? t('prices.cheapestAt', { store }) : store;
  }

  return (
    <Row
      title={product.name}
      subtitle={getSubtitle()}
      picture={<ProductTile product={product} />}
      value={storePrice && <LatestPrice storePrice={storePrice} />}
      onPress={() =>
        navigation.navigate('ProductDetail', { productId: product.id })
      }
    />
  );
});
