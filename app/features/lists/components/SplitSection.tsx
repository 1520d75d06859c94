import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import { PriceText } from '@app/components/Text';
import type { StoreComparison } from '@app/data/storeComparison';
import { StoreName } from '@app/features/stores/components/StoreName';
import { useLocale } from '@app/i18n/LocaleProvider';

import { ProductNames } from './ProductNames';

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
