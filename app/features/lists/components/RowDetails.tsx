import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@app/components/Text';
import type { ListRow } from '@app/data/listTotals';
import { getTargetDifference, getTargetPrice } from '@app/data/prices';
import { DETAIL_SEPARATOR } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';

/** An unchecked row's second line: its target price, last price and note. */
export function RowDetails({
  row: { item, product, lastPrice },
}: {
  row: ListRow;
}): ReactNode {
  const { t } = useTranslation();
  const { currency, formatMoney, formatPrice } = useLocale();
  const target = getTargetPrice(product);
  const isAboveTarget =
    lastPrice !== undefined &&
    (getTargetDifference(lastPrice, product, currency) ?? 0) > 0;
  // A unit that both prices share is written once.
  const targetText =
    target &&
    (target.unit === lastPrice?.unit
      ? formatMoney(target.unitPrice)
      : formatPrice(target, item.unit));

  return (
    <Caption numberOfLines={4}>
      {!target && !lastPrice && t('prices.none')}
      {target && t('prices.target', { price: targetText })}
      {target && lastPrice && DETAIL_SEPARATOR}
      {lastPrice && (
        <Caption color={isAboveTarget ? 'warning' : 'textSecondary'}>
          {t('prices.last', { price: formatPrice(lastPrice, item.unit) })}
          {isAboveTarget && '\u00A0↑'}
        </Caption>
      )}
      {item.note && DETAIL_SEPARATOR + t('common.quoted', { text: item.note })}
    </Caption>
  );
}
