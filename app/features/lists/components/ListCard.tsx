import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { PictureTile } from '@app/components/PictureTile';
import { ProgressBar } from '@app/components/ProgressBar';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { SummaryCard } from '@app/components/SummaryCard';
import type { ShoppingList } from '@app/data/entities';
import { joinDetails } from '@app/i18n/joinDetails';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectListSummary } from '@app/redux/selectors/lists';
import { getListPicture } from '@app/theme/pictures';

import { ListMenuSheet } from './ListMenuSheet';

export const ListCard = memo(function ListCard({
  list,
}: {
  list: ShoppingList;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { itemCount, checkedCount, estimatedTotal } = useAppSelector(state =>
    selectListSummary(state, list.id),
  );

  return (
    <SummaryCard
      picture={<PictureTile picture={getListPicture(list.imageId)} size={50} />}
      title={list.name}
      subtitle={joinDetails(
        t('common.itemCount', { count: itemCount }),
        itemCount > 0 && t('lists.checkedCount', { count: checkedCount }),
      )}
      figure={{
        value: formatMoney(estimatedTotal),
        label: t('lists.estimated'),
      }}
      menuAction={{
        label: t('lists.options', { name: list.name }),
        onPress: () => openSheet(<ListMenuSheet list={list} />),
      }}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
    >
      {checkedCount > 0 && <ProgressBar fraction={checkedCount / itemCount} />}
    </SummaryCard>
  );
});
