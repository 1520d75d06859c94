import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { LayoutAnimation, StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '@app/theme/metrics';

import { Box } from '../Box';
import { CONTENT_PADDING } from '../screens/ScrollContent';
import { Separator } from './Section';

export interface ListGroup<Item> {
  key: string;
  /** Shown above the group's card. */
  header?: ReactElement;
  /** Shown as the first row of the group's card. */
  headerRow?: ReactElement;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; group: ListGroup<Item> }
  | { type: 'headerRow'; group: ListGroup<Item> }
  | { type: 'item'; group: ListGroup<Item>; item: Item };

export interface GroupedListHandle {
  /** Makes the rows slide to their positions after the next render. */
  animateNextLayout(): void;
}

interface Props<Item> {
  ref?: Ref<GroupedListHandle>;
  groups: readonly ListGroup<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** The list scrolls to its start when this value changes. */
  filterKey?: string;
  hasPictures?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

function createCells<Item>(group: ListGroup<Item>): Cell<Item>[] {
  const rowCells = group.items.map((item): Cell<Item> => ({
    type: 'item',
    group,
    item,
  }));
  if (group.headerRow) rowCells.unshift({ type: 'headerRow', group });
  return rowCells.length > 0 ? [{ type: 'header', group }, ...rowCells] : [];
}

/** A virtualized list of inset groups. A group without rows is hidden. */
export function GroupedList<Item>({
  ref,
  groups,
  getItemKey,
  renderItem,
  filterKey,
  hasPictures,
  header,
  footer,
}: Props<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const isMotionReduced = useReducedMotion();
  const cells = groups.flatMap(createCells);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterKey]);

  useImperativeHandle(ref, () => ({
    animateNextLayout() {
      if (isMotionReduced) return;
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(
        LayoutAnimation.create(
          ANIMATION_DURATION_MS,
          'easeInEaseOut',
          'opacity',
        ),
      );
    },
  }));

  function renderCell({
    item: cell,
    index,
  }: {
    item: Cell<Item>;
    index: number;
  }) {
    if (cell.type === 'header') {
      return (
        <View style={index > 0 ? styles.groupHeader : styles.firstGroupHeader}>
          {cell.group.header}
        </View>
      );
    }

    const isFirst = cells[index - 1]?.type === 'header';
    const isLast = cells[index + 1]?.group !== cell.group;
    return (
      <Box
        background="surface"
        style={[
          styles.cell,
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}
      >
        {!isFirst && <Separator hasPictures={hasPictures} />}
        {cell.type === 'item' ? renderItem(cell.item) : cell.group.headerRow}
      </Box>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={cell =>
        cell.type === 'item'
          ? getItemKey(cell.item)
          : `${cell.type}/${cell.group.key}`
      }
      getItemType={cell => cell.type}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      // The default would follow a row that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  firstGroupHeader: { paddingTop: 4 },
  groupHeader: { paddingTop: 12 },
  cell: { overflow: 'hidden' },
  firstCell: {
    borderTopEndRadius: RADII.card,
    borderTopStartRadius: RADII.card,
  },
  lastCell: {
    borderBottomEndRadius: RADII.card,
    borderBottomStartRadius: RADII.card,
  },
});
