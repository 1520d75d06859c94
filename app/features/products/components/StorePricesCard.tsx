import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { Card } from '@app/components/Box';
import { useToday } from '@app/components/hooks/useToday';
import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import { PriceText } from '@app/components/Text';
import { calculateAveragePrice, type StorePrice } from '@app/data/priceHistory';
import { StoreName } from '@app/features/stores/components/StoreName';
import { getAge } from '@app/i18n/getAge';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';

import { PriceChart } from './PriceChart';

function StorePriceRow({ storePrice }: { storePrice: StorePrice }) {
  const { t } = useTranslation();
  const { formatPrice } = useLocale();
  const { store, latest, isCheapest } = storePrice;
  const { unit, count } = getAge(latest.date, useToday());

  return (
    <Row
      role="group"
      title={
        <StoreName storeId={store?.id}>
          {isCheapest && <Badge tone="accent" label={t('prices.cheapest')} />}
        </StoreName>
      }
      subtitle={joinDetails(
        t('prices.average', {
          price: formatPrice(calculateAveragePrice(storePrice)),
        }),
        t(`prices.age.${unit}`, { count }),
      )}
      value={
        <PriceText color={isCheapest ? 'accent' : 'textPrimary'}>
          {formatPrice(latest)}
        </PriceText>
      }
    />
  );
}

export function StorePricesCard({
  storePrices,
}: {
  storePrices: readonly StorePrice[];
}): ReactNode {
  const { t } = useTranslation();
  if (storePrices.length === 0) return null;

  return (
    <View>
      <Heading title={t('tabs.stores')} />
      <Card>
        <PriceChart storePrices={storePrices} />
        <Section>
          {storePrices.map(storePrice => (
            <StorePriceRow key={storePrice.latest.id} storePrice={storePrice} />
          ))}
        </Section>
      </Card>
    </View>
  );
}
