import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@app/redux/hooks';
import { RADII, SCREEN_MARGIN } from '@app/theme/metrics';
import { useAppTheme } from '@app/theme/ThemeContext';

import { Banner } from '../Banner';
import { Box } from '../Box';
import { HasOpenSheetContext } from '../sheets/sheetContexts';
import { SurfaceContext } from '../SurfaceContext';
import { Snackbar } from './Snackbar';

export interface ScreenContentProps {
  /** Controls that stay below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Content of the bar at the bottom, which stays above the keyboard. Null while it is hidden. */
  footer?: ReactNode;
  children: ReactNode;
}

interface Props extends ScreenContentProps {
  header: ReactNode;
  hasTabBar?: boolean;
}

/** Owns a screen's safe areas, keyboard avoidance, snackbar and save warning. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  hasTabBar,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasWriteFailure = useAppSelector(state => state.status.hasWriteFailure);
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasOpenSheet}
      // The keyboard covers the footer's safe-area padding.
      keyboardVerticalOffset={footer === undefined ? 0 : -bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}
    >
      <View testID="screen-header">{header}</View>
      {hasWriteFailure && (
        <View style={styles.toolbar}>
          <Banner
            tone="danger"
            icon="alert-circle"
            message={t('errors.writeFailure')}
          />
        </View>
      )}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.fill}>
        {children}
        <Snackbar bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer && (
        <Box
          background="surface"
          style={[
            styles.footer,
            {
              boxShadow: `0 -2px 16px ${colors.shadow}`,
              paddingBottom: bottomInset + 12,
            },
          ]}
        >
          <SurfaceContext value>{footer}</SurfaceContext>
        </Box>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: 4, paddingBottom: 4, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    borderTopEndRadius: RADII.sheet,
    borderTopStartRadius: RADII.sheet,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
});
