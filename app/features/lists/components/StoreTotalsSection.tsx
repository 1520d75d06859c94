import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import { Caption, PriceText } from '@app/components/Text';
import type { Store } from '@app/data/entities';
import type { StoreComparison } from '@app/data/storeComparison';
import { StoreName } from '@app/features/stores/components/StoreName';
import { useLocale } from '@app/i18n/LocaleProvider';

interface Props {
  comparison: StoreComparison;
  tripStore: Store | undefined;
  itemCount: number;
}

export function StoreTotalsSection({
  comparison,
  tripStore,
  itemCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();

  return (
    <View>
      <Heading title={t('compare.oneStore')} />
      <Section>
        {comparison.storeTotals.map(
          ({ store, pricedCount, total, isRanked }) => {
            const isCheapest = isRanked && total === comparison.cheapest?.total;
            return (
              <Row
                key={store.id}
                role="group"
                title={
                  <StoreName storeId={store.id}>
                    {isCheapest && (
                      <Badge tone="accent" label={t('prices.cheapest')} />
                    )}
                    {store.id === tripStore?.id && (
                      <Badge tone="neutral" label={t('compare.thisTrip')} />
                    )}
                  </StoreName>
                }
                subtitle={t('compare.coverage', {
                  pricedCount,
                  count: itemCount,
                })}
                value={
                  isRanked ? (
                    <PriceText color={isCheapest ? 'accent' : 'textPrimary'}>
                      {formatMoney(total)}
                    </PriceText>
                  ) : (
                    <Caption>{t('compare.tooFewPrices')}</Caption>
                  )
                }
              />
            );
          },
        )}
      </Section>
    </View>
  );
}
