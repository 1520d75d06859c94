import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { PriceText, Text } from '@app/components/Text';
import type { Product, Purchase } from '@app/data/entities';
import { getEnteredPrice } from '@app/data/prices';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectPriceHistory } from '@app/redux/selectors/history';

import { PurchasePriceSheet } from './PurchasePriceSheet';

export function ReceiptRow({
  purchase,
  product,
}: {
  purchase: Purchase;
  product: Product;
}): ReactNode {
  const { t } = useTranslation();
  const { currency, formatAmount, formatMoney, formatPrice } = useLocale();
  const openSheet = useOpenSheet();
  const record = useAppSelector(state =>
    selectPriceHistory(state, product.id).find(
      ({ id }) => id === purchase.priceRecordId,
    ),
  );
  const paidPrice = record && getEnteredPrice(purchase, record, currency);

  return (
    <Row
      title={product.name}
      subtitle={joinDetails(
        formatAmount(purchase),
        record && formatPrice(record),
      )}
      picture={<ProductTile product={product} />}
      value={
        purchase.totalPrice !== undefined ? (
          <PriceText>{formatMoney(purchase.totalPrice)}</PriceText>
        ) : (
          <Text variant="label" weight="semibold" color="accent">
            {t('prices.add')}
          </Text>
        )
      }
      onPress={() =>
        openSheet(
          <PurchasePriceSheet
            product={product}
            purchase={purchase}
            paidPrice={paidPrice}
          />,
        )
      }
    />
  );
}
