import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Box } from '../Box';
import { Icon } from '../Icon';
import { Row, type RowProps } from './Row';

const DELETE_DISTANCE = 96;

interface Props extends RowProps {
  itemId: string;
  onPress(): void;
  onDelete(): void;
}

function renderDeleteBackground() {
  return (
    <Box background="dangerBadge" style={styles.deleteBackground}>
      <Icon name="trash-can-outline" size={24} color="onDangerBadge" />
    </Box>
  );
}

/** A row that a swipe or an accessibility action deletes. */
export function DeletableRow({
  itemId,
  onPress,
  onDelete,
  ...rowProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const [deletionCount, setDeletionCount] = useState(0);
  const { width } = useWindowDimensions();

  // FlashList reuses a swiped row for another item.
  useEffect(() => {
    if (isSwipingRef.current) swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [itemId]);

  function handleSwipe() {
    // An opened Swipeable intercepts taps even after reset, so it is remounted.
    setDeletionCount(deletionCount + 1);
    isSwipingRef.current = false;
    onDelete();
  }

  function handlePress() {
    if (!isSwipingRef.current) onPress();
  }

  return (
    <Swipeable
      key={deletionCount}
      ref={swipeableRef}
      // Leaves a rightward drag to the iOS back gesture.
      dragOffsetFromLeftEdge={width}
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={handleSwipe}
    >
      <Box background="surface">
        <Row
          {...rowProps}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }
          onPress={handlePress}
        />
      </Box>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteBackground: {
    alignItems: 'flex-end',
    flex: 1,
    justifyContent: 'center',
    paddingEnd: 20,
  },
});
