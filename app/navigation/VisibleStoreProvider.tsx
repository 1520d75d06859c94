import { type ReactNode, useMemo } from 'react';
import { useRoute } from '@react-navigation/native';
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
  const routeKey = useRoute().key;

  const visibleStore = useMemo(() => {
    // Unlike isFocused, this ignores the parent navigator, which has its own provider.
    function isCurrentRoute() {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === routeKey;
    }

    function subscribeWhileVisible(listener: () => void) {
      const unsubscribers = [
        reduxStore.subscribe(() => isCurrentRoute() && listener()),
        navigation.addListener('focus', listener),
        // A back swipe reveals the screen before it has focus.
        navigation.addListener('transitionStart', listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    }
    return { ...reduxStore, subscribe: subscribeWhileVisible };
  }, [reduxStore, navigation, routeKey]);

  return <Provider store={visibleStore}>{children}</Provider>;
}
