import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { useToday } from '@app/components/hooks/useToday';
import { Inline } from '@app/components/Inline';
import { Caption } from '@app/components/Text';
import {
  getExpiryWarningDays,
  isLowStock,
  type StockRow,
} from '@app/data/inventory';
import { getAge } from '@app/i18n/getAge';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectLastPurchase } from '@app/redux/selectors/history';
import { selectListedProductIds } from '@app/redux/selectors/lists';

function ExpiryBadge({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();

  if (dayCount < 0)
    return <Badge tone="danger" label={t('inventory.expired')} />;
  if (dayCount === 0)
    return <Badge tone="warning" label={t('inventory.expiresToday')} />;
  if (dayCount === 1)
    return <Badge tone="warning" label={t('inventory.expiresTomorrow')} />;
  return (
    <Badge
      tone="warning"
      label={t('inventory.expiresInDays', { count: dayCount })}
    />
  );
}

/** An inventory row's second line. */
export function StockStatus({ row }: { row: StockRow }): ReactNode {
  const { t } = useTranslation();
  const { formatLocation } = useLocale();
  const today = useToday();
  const isLow = isLowStock(row);
  const isListed = useAppSelector(
    state => isLow && selectListedProductIds(state).has(row.product.id),
  );
  const lastPurchase = useAppSelector(state =>
    selectLastPurchase(state, row.product.id),
  );
  const expiryDayCount = getExpiryWarningDays(row.item, today);
  const expiryBadge = expiryDayCount !== undefined && (
    <ExpiryBadge dayCount={expiryDayCount} />
  );

  if (isLow) {
    return (
      <Inline>
        <Badge
          tone="strongDanger"
          icon="alert-circle"
          label={t('inventory.low')}
        />
        <Caption>
          {isListed ? t('inventory.onList') : formatLocation(row.item.location)}
        </Caption>
        {expiryBadge}
      </Inline>
    );
  }
  if (expiryBadge) return <Inline>{expiryBadge}</Inline>;
  if (!lastPurchase) return null;

  const { unit, count } = getAge(lastPurchase.date, today);
  return <Caption>{t(`inventory.purchaseAge.${unit}`, { count })}</Caption>;
}
