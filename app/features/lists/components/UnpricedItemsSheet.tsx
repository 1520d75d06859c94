import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductTile } from '@app/components/PictureTile';
import { Chevron } from '@app/components/rows/NavigationRow';
import { Row } from '@app/components/rows/Row';
import { Sheet, SheetRows } from '@app/components/sheets/Sheet';
import {
  useCurrentSheet,
  useOpenSheet,
} from '@app/components/sheets/sheetContexts';
import { Caption } from '@app/components/Text';
import { isUnpriced, type ListRow } from '@app/data/listTotals';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectListRows } from '@app/redux/selectors/lists';

import { ListItemSheet } from './ListItemSheet';

const MAX_ROW_COUNT = 100;

export function UnpricedItemsSheet({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();
  const rows = useAppSelector(state => selectListRows(state, listId)).filter(
    isUnpriced,
  );

  function handleRowPress(row: ListRow) {
    closeSheet();
    openSheet(<ListItemSheet row={row} />);
  }

  return (
    <Sheet
      title={t('summary.unpricedTitle')}
      subtitle={t('summary.unpricedDescription')}
    >
      <SheetRows>
        {rows.slice(0, MAX_ROW_COUNT).map(row => (
          <Row
            key={row.item.id}
            title={row.product.name}
            subtitle={formatAmount(row.item)}
            picture={<ProductTile product={row.product} />}
            accessory={<Chevron />}
            onPress={() => handleRowPress(row)}
          />
        ))}
      </SheetRows>
      {rows.length > MAX_ROW_COUNT && (
        <Caption>
          {t('common.moreCount', { count: rows.length - MAX_ROW_COUNT })}
        </Caption>
      )}
    </Sheet>
  );
}
