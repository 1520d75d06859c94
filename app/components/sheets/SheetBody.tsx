import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@app/theme/metrics';

import { Box } from '../Box';
import { SurfaceContext } from '../SurfaceContext';

const SPACING = 12;
const BUTTON_HEIGHT = 50;

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** A sheet's scrolling content, with its footer fixed on top of it. */
export function SheetBody({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const bottomPadding = useSafeAreaInsets().bottom + SPACING;
  const [footerHeight, setFooterHeight] = useState(
    SPACING + BUTTON_HEIGHT + bottomPadding,
  );
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );

  return (
    <SurfaceContext value>
      <View style={styles.body}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          // Makes the system scroll a focused field clear of the footer.
          style={{
            marginBottom: footer && isKeyboardVisible ? footerHeight : 0,
          }}
        >
          <View
            style={[
              styles.content,
              { paddingBottom: footer ? footerHeight : bottomPadding },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <Box
            background="surface"
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </Box>
        )}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACING, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    bottom: 0,
    end: 0,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING,
    position: 'absolute',
    start: 0,
  },
});
