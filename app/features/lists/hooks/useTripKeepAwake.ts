import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useAppSelector } from '@app/redux/hooks';
import { selectListSummary } from '@app/redux/selectors/lists';
import { selectSettings } from '@app/redux/selectors/tables';
import { useServices } from '@app/services/ServicesContext';

/** Keeps the screen on while the focused list is partly checked. */
export function useTripKeepAwake(listId: string): void {
  const { keepAwake } = useServices();
  const shouldKeepAwake = useAppSelector(state => {
    const { checkedCount, itemCount } = selectListSummary(state, listId);
    return (
      selectSettings(state).keepScreenAwake &&
      checkedCount > 0 &&
      checkedCount < itemCount
    );
  });

  useFocusEffect(
    useCallback(() => {
      if (!shouldKeepAwake) return;
      keepAwake.activateKeepAwake();
      return () => keepAwake.deactivateKeepAwake();
    }, [shouldKeepAwake, keepAwake]),
  );
}
