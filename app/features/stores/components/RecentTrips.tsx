import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useToday } from '@app/components/hooks/useToday';
import { Chevron } from '@app/components/rows/NavigationRow';
import { Row } from '@app/components/rows/Row';
import { Heading, Section } from '@app/components/rows/Section';
import { PriceText } from '@app/components/Text';
import { getRecentTrips, getTripId, type Trip } from '@app/data/trips';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectPurchaseTable } from '@app/redux/selectors/tables';

import { StoreName } from './StoreName';

const PAGE_SIZE = 10;

function TripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentDate } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const { date, storeId, purchaseCount, unpricedCount, total } = trip;

  return (
    <Row
      title={<StoreName storeId={storeId} />}
      subtitle={joinDetails(
        formatRecentDate(date, today),
        t('common.itemCount', { count: purchaseCount }),
        unpricedCount > 0 && t('common.withoutPrice', { count: unpricedCount }),
      )}
      value={
        unpricedCount < purchaseCount && (
          <PriceText>{formatMoney(total)}</PriceText>
        )
      }
      accessory={<Chevron />}
      onPress={() => navigation.navigate('Receipt', { date, storeId })}
    />
  );
}

export function RecentTrips(): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const trips = getRecentTrips(
    useAppSelector(selectPurchaseTable),
    visibleCount + 1,
  );
  if (trips.length === 0) return null;

  return (
    <View>
      <Heading title={t('stores.recentTrips')} />
      <Section>
        {trips.slice(0, visibleCount).map(trip => (
          <TripRow key={getTripId(trip)} trip={trip} />
        ))}
        {trips.length > visibleCount && (
          <Row
            title={t('stores.earlierTrips')}
            titleColor="accent"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Section>
    </View>
  );
}
