import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import {
  GroupedList,
  type GroupedListHandle,
  type ListGroup,
} from '@app/components/rows/GroupedList';
import { GroupLabel } from '@app/components/rows/Section';
import { groupListRows } from '@app/data/aisleOrder';
import type { ListItem } from '@app/data/entities';
import type { ListRow } from '@app/data/listTotals';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectListRows } from '@app/redux/selectors/lists';
import { selectListStore } from '@app/redux/selectors/stores';
import { ANIMATION_DURATION_MS } from '@app/theme/metrics';

import { useTripKeepAwake } from '../hooks/useTripKeepAwake';
import { CartHeaderRow } from './CartHeaderRow';
import { ListItemRow } from './ListItemRow';
import { TripCompleteCard } from './TripCompleteCard';

/** A list's unchecked rows by category, then its cart. */
export function ListItems({ listId }: { listId: string }): ReactNode {
  const { locale, formatCategory } = useLocale();
  const rows = useAppSelector(state => selectListRows(state, listId));
  const store = useAppSelector(state => selectListStore(state, listId));
  useTripKeepAwake(listId);
  const listRef = useRef<GroupedListHandle>(null);
  const [isCartExpanded, setIsCartExpanded] = useState(true);
  // A toggled row keeps its position while it animates out, so that the second
  // press of a double tap cannot reach another row.
  const [exitingItems, setExitingItems] = useState<ListItem[]>([]);
  const handleToggle = useCallback(
    (item: ListItem) => setExitingItems(items => [...items, item]),
    [],
  );

  useEffect(() => {
    if (exitingItems.length === 0) return;
    const timer = setTimeout(() => {
      listRef.current?.animateNextLayout();
      setExitingItems([]);
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exitingItems]);

  function getItemBeforeToggle({ item }: ListRow): ListItem {
    return exitingItems.find(({ id }) => id === item.id) ?? item;
  }

  function toggleCart() {
    listRef.current?.animateNextLayout();
    setIsCartExpanded(!isCartExpanded);
  }

  const { categoryGroups, cartRows } = groupListRows(
    rows,
    getItemBeforeToggle,
    store?.categoryOrder ?? [],
    locale,
  );
  const isComplete = categoryGroups.length === 0;
  const aisleGroups = categoryGroups.map(group => ({
    key: `category/${group.category ?? ''}`,
    header: <GroupLabel title={formatCategory(group.category)} />,
    items: group.rows,
  }));
  const cartGroup: ListGroup<ListRow> = {
    key: 'cart',
    headerRow: (
      <CartHeaderRow
        listId={listId}
        itemCount={cartRows.length}
        isExpanded={isCartExpanded}
        hasFinishButton={!isComplete}
        onToggle={toggleCart}
      />
    ),
    items: isCartExpanded ? cartRows : [],
  };

  return (
    <GroupedList
      ref={listRef}
      hasPictures
      header={isComplete && <TripCompleteCard listId={listId} />}
      groups={cartRows.length > 0 ? [...aisleGroups, cartGroup] : aisleGroups}
      getItemKey={row => row.item.id}
      renderItem={row => (
        <ListItemRow
          row={row}
          isInCart={getItemBeforeToggle(row).checked}
          onToggle={handleToggle}
        />
      )}
    />
  );
}
