import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  BackHandler,
  Pressable,
  StyleSheet,
  type Text as NativeText,
  View,
} from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, RADII } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

import {
  getLastPressedView,
  moveAccessibilityFocus,
} from '../accessibilityFocus';
import { Box } from '../Box';
import { IconButton } from '../IconButton';
import { Caption, Text } from '../Text';
import { SheetBody } from './SheetBody';
import {
  HasOpenSheetContext,
  IsSheetSettledContext,
  useCurrentSheet,
} from './sheetContexts';

const ANIMATION_CONFIG = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

export interface SheetProps {
  title: string;
  subtitle?: string;
  picture?: ReactNode;
  /** Replaces closing on Back, the backdrop and the close button; disables the swipe. */
  onCloseRequest?(): void;
  /** Buttons that stay above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own background and handle have untranslated accessibility labels.
function SheetBackground() {
  return <Box background="surface" style={styles.background} />;
}

function SheetHandle() {
  return <Box background="separator" style={styles.handle} />;
}

/** The app's one sheet. Show it through `useOpenSheet`. */
export function Sheet({
  title,
  subtitle,
  picture,
  onCloseRequest,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isClosing, closeSheet } = useCurrentSheet();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const bottomSheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<NativeText>(null);
  const [isSettled, setIsSettled] = useState(false);
  const [openerRef] = useState(getLastPressedView);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));
  const requestClose = onCloseRequest ?? closeSheet;

  const handleBackPress = useEffectEvent(() => {
    if (!isClosing) requestClose();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isClosing) bottomSheetRef.current?.forceClose();
    if (!hasOpenSheet) moveAccessibilityFocus(openerRef);
  }, [isClosing, hasOpenSheet, openerRef]);

  function handleIndexChange(index: number) {
    if (index < 0 || isSettled) return;
    moveAccessibilityFocus(titleRef);
    setIsSettled(true);
  }

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          backdropStyle,
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          // The second press of a double tap on the opener lands here.
          disabled={!isSettled}
          onPress={requestClose}
          style={styles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={bottomSheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={!onCloseRequest}
        // Leaves horizontal drags to the chip rows.
        activeOffsetY={[-8, 8]}
        keyboardBlurBehavior="restore"
        topInset={insets.top + 12}
        onChange={handleIndexChange}
        onClose={() => !isClosing && closeSheet()}
      >
        <SheetBody footer={footer}>
          <View style={styles.header}>
            {picture}
            <View style={styles.fill}>
              <Text ref={titleRef} role="heading" variant="heading">
                {title}
              </Text>
              {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
          <IsSheetSettledContext value={isSettled}>
            {children}
          </IsSheetSettledContext>
        </SheetBody>
      </BottomSheet>
    </View>
  );
}

/** Aligns the content of rows with the sheet's margin. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  background: {
    borderTopEndRadius: RADII.sheet,
    borderTopStartRadius: RADII.sheet,
    inset: 0,
    position: 'absolute',
  },
  handle: {
    alignSelf: 'center',
    borderRadius: RADII.pill,
    height: 5,
    marginVertical: 8,
    width: 36,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    marginEnd: -12,
  },
  rows: { marginHorizontal: -12 },
});
