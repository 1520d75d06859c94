import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@app/components/Badge';
import { useToday } from '@app/components/hooks/useToday';
import { Inline } from '@app/components/Inline';
import { Caption } from '@app/components/Text';
import {
  compareWithUsualSpending,
  type SpendingComparison,
} from '@app/data/spending';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectMonthSpending } from '@app/redux/selectors/spending';
import { selectPurchaseTable } from '@app/redux/selectors/tables';

function UsualSpending({
  difference,
  baselineMonthCount: count,
  lastDay,
}: SpendingComparison) {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const amount = formatMoney(Math.abs(difference));
  const isOver = difference > 0;

  return (
    <Inline>
      <Badge
        tone={isOver ? 'warning' : 'accent'}
        label={t(isOver ? 'spending.overUsual' : 'spending.underUsual', {
          amount,
        })}
      />
      <Caption>
        {t(lastDay ? 'spending.partialBaseline' : 'spending.baseline', {
          count,
        })}
      </Caption>
    </Inline>
  );
}

/** How a month compares with earlier ones, and what its total leaves out. */
export function SpendingNotes({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useLocale();
  const today = useToday();
  const purchases = useAppSelector(selectPurchaseTable);
  const { total, unpricedCount } = useAppSelector(state =>
    selectMonthSpending(state, month),
  );
  const comparison =
    total > 0
      ? compareWithUsualSpending(purchases, month, today, currency)
      : undefined;

  return (
    <>
      {comparison && comparison.difference !== 0 && (
        <UsualSpending {...comparison} />
      )}
      {unpricedCount > 0 && (
        <Caption>{t('spending.unpriced', { count: unpricedCount })}</Caption>
      )}
    </>
  );
}
