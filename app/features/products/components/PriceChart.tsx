import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import max from 'lodash-es/max';
import min from 'lodash-es/min';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { useToday } from '@app/components/hooks/useToday';
import { Spread } from '@app/components/Inline';
import { Caption } from '@app/components/Text';
import { countDaysBetween } from '@app/data/dates';
import type { PriceRecord } from '@app/data/entities';
import type { StorePrice } from '@app/data/priceHistory';
import { useStoreColor } from '@app/features/stores/hooks/useStoreColor';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppTheme } from '@app/theme/ThemeContext';

const HEIGHT = 120;
const PADDING = 8;
/** A longer line marks only its latest record. */
const MAX_MARKER_COUNT = 16;

/** One line per store on a true time axis. Hidden until two dates have a price. */
export function PriceChart({
  storePrices,
}: {
  storePrices: readonly StorePrice[];
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney, formatRecentDate } = useLocale();
  const getStoreColor = useStoreColor();
  const today = useToday();
  const [width, setWidth] = useState(0);

  const lines = storePrices.filter(({ isComparable }) => isComparable);
  const allRecords = lines.flatMap(({ records }) => records);
  const dates = allRecords.map(({ date }) => date);
  const prices = allRecords.map(({ unitPrice }) => unitPrice);
  const [startDate = today, endDate = today] = [min(dates), max(dates)];
  const [lowestPrice = 0, highestPrice = 0] = [min(prices), max(prices)];
  if (startDate === endDate) return null;

  const priceRange = highestPrice - lowestPrice;
  const gridPrices =
    priceRange > 0
      ? [highestPrice, lowestPrice + priceRange / 2, lowestPrice]
      : [lowestPrice];
  const getX = ({ date }: PriceRecord) =>
    PADDING +
    (countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate)) *
      (width - 2 * PADDING);
  const getY = (price: number) =>
    priceRange > 0
      ? PADDING + ((highestPrice - price) / priceRange) * (HEIGHT - 2 * PADDING)
      : HEIGHT / 2;
  const labels = {
    start: formatRecentDate(startDate, today),
    end: formatRecentDate(endDate, today),
    lowest: formatMoney(lowestPrice),
    highest: formatMoney(highestPrice),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('products.chartDescription', labels)}
      style={styles.chart}
    >
      <View style={[styles.priceAxis, priceRange === 0 && styles.centered]}>
        {gridPrices.map(price => (
          <Caption key={price} variant="small">
            {formatMoney(price)}
          </Caption>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {gridPrices.map(price => (
            <Line
              key={price}
              x1={0}
              x2={width}
              y1={getY(price)}
              y2={getY(price)}
              stroke={colors.separator}
            />
          ))}
          {lines.map(({ store, records, latest }) => (
            <G
              key={latest.id}
              stroke={getStoreColor(store?.id)}
              fill={getStoreColor(store?.id)}
            >
              <Polyline
                points={records
                  .map(record => `${getX(record)},${getY(record.unitPrice)}`)
                  .join(' ')}
                fill="none"
                strokeLinejoin="round"
                strokeWidth={2}
              />
              {(records.length > MAX_MARKER_COUNT ? [latest] : records).map(
                record => (
                  <Circle
                    key={record.id}
                    cx={getX(record)}
                    cy={getY(record.unitPrice)}
                    r={3.5}
                    stroke={colors.surface}
                  />
                ),
              )}
            </G>
          ))}
        </Svg>
        <Spread>
          <Caption variant="small">{labels.start}</Caption>
          <Caption variant="small">{labels.end}</Caption>
        </Spread>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    gap: 8,
    paddingBottom: 4,
    paddingHorizontal: 16,
    paddingTop: 16,
  },
  priceAxis: {
    alignItems: 'flex-end',
    height: HEIGHT,
    justifyContent: 'space-between',
  },
  centered: { justifyContent: 'center' },
  plot: { flex: 1 },
});
