import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { HasOpenSheetContext } from '@app/components/sheets/sheetContexts';
import { SheetHost } from '@app/components/sheets/SheetHost';

import { VisibleStoreProvider } from './VisibleStoreProvider';

interface LayoutProps {
  children: ReactNode;
}

/** An iOS back swipe would close the screen together with a half-filled sheet. */
function BackGestureGuard({ children }: LayoutProps) {
  const navigation = useAppNavigation();
  const hasOpenSheet = useContext(HasOpenSheetContext);

  useEffect(() => {
    if (!hasOpenSheet) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasOpenSheet, navigation]);

  return children;
}

export function renderScreenLayout({ children }: LayoutProps): ReactElement {
  return (
    <VisibleStoreProvider>
      <SheetHost>{children}</SheetHost>
    </VisibleStoreProvider>
  );
}

export function renderSwipeableScreenLayout({
  children,
}: LayoutProps): ReactElement {
  return renderScreenLayout({
    children: <BackGestureGuard>{children}</BackGestureGuard>,
  });
}
