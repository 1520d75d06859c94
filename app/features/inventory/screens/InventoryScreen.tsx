import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { ChipGroup } from '@app/components/ChipGroup';
import { EmptyState, NoSearchResults } from '@app/components/EmptyState';
import { useCollapsibleSearch } from '@app/components/forms/useCollapsibleSearch';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { IconButton } from '@app/components/IconButton';
import { GroupedList } from '@app/components/rows/GroupedList';
import { GroupLabel } from '@app/components/rows/Section';
import { TabScreen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { groupStockRows } from '@app/data/inventory';
import { useRestock } from '@app/features/lists/hooks/useRestock';
import { useChooseList } from '@app/features/products/hooks/useChooseList';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectStockRows } from '@app/redux/selectors/inventory';

import { InventoryRow } from '../components/InventoryRow';
import { useLocationOptions } from '../hooks/useLocationOptions';
import { useStableLowStock } from '../hooks/useStableLowStock';

export function InventoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const navigation = useAppNavigation();
  const chooseList = useChooseList();
  const restockItems = useRestock();
  const locationOptions = useLocationOptions();
  const { isInLowGroup, deferRegrouping } = useStableLowStock();
  const { query, searchButton, searchField } = useCollapsibleSearch(
    t('inventory.search'),
  );
  const allRows = useAppSelector(state => selectStockRows(state, locale));
  const [chosenLocation, setChosenLocation] = useState<string>();
  const addAction = {
    icon: 'plus',
    label: t('inventory.add'),
    onPress: () => navigation.navigate('AddInventoryItem'),
  } as const;

  if (allRows.length === 0) {
    return (
      <TabScreen title={t('tabs.inventory')}>
        <ScrollContent>
          <EmptyState
            illustration="house"
            title={t('inventory.emptyTitle')}
            message={t('inventory.emptyMessage')}
            action={addAction}
          />
        </ScrollContent>
      </TabScreen>
    );
  }

  // The chosen location can have been renamed or removed since.
  const location = locationOptions.find(
    ({ value }) => value === chosenLocation,
  )?.value;
  const { rowCount, lowRows, rowsByLocation } = groupStockRows(
    allRows,
    { query, location },
    isInLowGroup,
  );
  const restockAction = {
    label: t('addToList.addAll'),
    onPress: () => chooseList(list => restockItems(list, lowRows)),
  };
  const groups = [
    {
      key: 'low',
      header: (
        <GroupLabel title={t('inventory.runningLow')} action={restockAction} />
      ),
      items: lowRows,
    },
    ...locationOptions.map(({ value, label }) => ({
      key: `location/${value}`,
      header: <GroupLabel title={label} />,
      items: rowsByLocation.get(value) ?? [],
    })),
  ];

  const toolbar = (
    <>
      {searchField}
      <ChipGroup
        label={t('locations.location')}
        options={[
          { value: undefined, label: t('locations.all') },
          ...locationOptions,
        ]}
        value={location}
        onChange={setChosenLocation}
      >
        <Chip
          icon="pencil-outline"
          tone="accent"
          label={t('locations.title')}
          onPress={() => navigation.navigate('Locations')}
        />
      </ChipGroup>
    </>
  );
  const emptyState = query ? (
    <NoSearchResults query={query} />
  ) : (
    <EmptyState
      illustration="house"
      title={t('inventory.emptyLocationTitle')}
      message={t('inventory.emptyLocationMessage')}
    />
  );

  return (
    <TabScreen
      title={t('tabs.inventory')}
      toolbar={toolbar}
      actions={
        <>
          {searchButton}
          <IconButton
            icon="barcode-scan"
            label={t('scanner.title')}
            onPress={() => navigation.navigate('Scanner', {})}
          />
          <IconButton {...addAction} />
        </>
      }
    >
      <GroupedList
        hasPictures
        filterKey={`${location}/${query}`}
        groups={groups}
        getItemKey={row => row.item.id}
        renderItem={row => <InventoryRow row={row} onStep={deferRegrouping} />}
        footer={rowCount === 0 && emptyState}
      />
    </TabScreen>
  );
}
