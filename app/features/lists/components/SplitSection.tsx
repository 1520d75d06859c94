import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Inline } from '@app/components/Inline';
import { ProductTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import { Caption, PriceText } from '@app/components/Text';
import type { ListRow } from '@app/data/listTotals';
import type { StoreComparison } from '@app/data/storeComparison';
import { StoreName } from '@app/features/stores/components/StoreName';
import { useLocale } from '@app/i18n/LocaleProvider';

const MAX_PICTURE_COUNT = 6;

export function ProductNames({
  rows,
}: {
  rows: readonly ListRow[];
}): ReactNode {
  const { formatNames } = useLocale();

  return (
    <View style={styles.products}>
      <Inline>
        {rows.slice(0, MAX_PICTURE_COUNT).map(({ item, product }) => (
          <ProductTile key={item.id} product={product} size={32} />
        ))}
      </Inline>
      <Caption>{formatNames(rows.map(row => row.product.name))}</Caption>
    </View>
  );
}

export function SplitSection({
  baskets,
  baselineStore,
  saving,
}: NonNullable<StoreComparison['split']>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();

  return (
    <View>
      <Heading title={t('compare.twoStores')} />
      <Section>
        {saving && (
          <Row
            title={t('compare.save', { amount: formatMoney(saving.amount) })}
            titleColor="accent"
            subtitle={t('compare.savingBasis', {
              count: saving.itemCount,
              store: baselineStore.name,
            })}
          />
        )}
        {baskets.map(({ store, quotedRows, total }) => (
          <Row
            key={store.id}
            title={<StoreName storeId={store.id} />}
            subtitle={<ProductNames rows={quotedRows.map(({ row }) => row)} />}
            value={<PriceText>{formatMoney(total)}</PriceText>}
          />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  products: { gap: 6, paddingTop: 6 },
});
