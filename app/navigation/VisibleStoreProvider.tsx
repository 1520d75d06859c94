import { type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useReduxStore } from '@app/redux/hooks';

/**
 * Withholds state changes from a screen while it is hidden, so that a tap runs
 * the selectors of one screen instead of every mounted one.
 */
export function VisibleStoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const reduxStore = useReduxStore();
  const navigation = useAppNavigation();

  const visibleStore = useMemo(() => {
    function subscribeWhileVisible(listener: () => void) {
      const unsubscribers = [
        reduxStore.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
        // A back swipe reveals the screen before it has focus.
        navigation.addListener(
          'transitionStart',
          ({ data }) => !data.closing && listener(),
        ),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    }
    return { ...reduxStore, subscribe: subscribeWhileVisible };
  }, [reduxStore, navigation]);

  return <Provider store={visibleStore}>{children}</Provider>;
}
