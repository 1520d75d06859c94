import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { useToday } from '@app/components/hooks/useToday';
import { Caption } from '@app/components/Text';
import type { Product } from '@app/data/entities';
import {
  compareWithUsualPrice,
  findCheapestAlternative,
  type UsualPriceComparison,
} from '@app/data/priceAssessment';
import {
  getComparisonStartDate,
  getRecordsSince,
} from '@app/data/priceHistory';
import { getTargetDifference, type Price } from '@app/data/prices';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectPriceHistory } from '@app/redux/selectors/history';
import { selectActiveStores } from '@app/redux/selectors/stores';

function UsualPriceBanner({
  usualPrice,
  percentChange,
  isLowestEver,
}: UsualPriceComparison) {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useLocale();
  const values = {
    percent: formatPercent(Math.abs(percentChange)),
    price: formatPrice(usualPrice),
  };

  if (percentChange > 0)
    return (
      <Banner
        tone="warning"
        icon="trending-up"
        message={t('insights.aboveUsual', values)}
      />
    );
  if (percentChange === 0)
    return <Banner tone="neutral" icon="equal" message={t('insights.usual')} />;
  return (
    <Banner
      tone="accent"
      icon="trending-down"
      message={joinDetails(
        isLowestEver && t('insights.lowestEver'),
        t('insights.belowUsual', values),
      )}
    />
  );
}

interface Props {
  product: Product;
  price: Price;
  storeId: string | undefined;
  /** The record being edited, which must not be compared with itself. */
  excludedRecordId?: string;
}

/** Compares a typed price with the usual one, the target and the other stores. */
export function PriceInsights({
  product,
  price,
  storeId,
  excludedRecordId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { currency, formatMoney, formatPrice } = useLocale();
  const startDate = getComparisonStartDate(useToday());
  const history = useAppSelector(state =>
    selectPriceHistory(state, product.id),
  ).filter(({ id }) => id !== excludedRecordId);
  const otherStores = useAppSelector(selectActiveStores).filter(
    ({ id }) => id !== storeId,
  );

  function describeTarget() {
    const difference = getTargetDifference(price, product, currency);
    if (difference === undefined) return undefined;
    if (difference === 0) return t('insights.onTarget');
    return t(difference > 0 ? 'insights.overTarget' : 'insights.underTarget', {
      amount: formatMoney(Math.abs(difference)),
    });
  }

  function describeAlternative() {
    const alternative = findCheapestAlternative(
      price,
      product,
      getRecordsSince(history, startDate),
      otherStores,
    );
    if (!alternative) return undefined;
    const { store, latest } = alternative;
    return t(
      latest.unitPrice < price.unitPrice
        ? 'insights.cheaperElsewhere'
        : 'insights.nextBest',
      {
        store: store.name,
        price: formatPrice(latest),
      },
    );
  }

  const comparison = compareWithUsualPrice(price, product, history);
  const details = joinDetails(describeTarget(), describeAlternative());
  if (!comparison && !details) return null;

  return (
    <View style={styles.insights}>
      {comparison && <UsualPriceBanner {...comparison} />}
      {details !== '' && <Caption style={styles.details}>{details}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  insights: { gap: 6 },
  details: { paddingHorizontal: 4 },
});
