import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '@app/theme/metrics';

import { useCloseScreen } from '../hooks/useAppNavigation';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { HeaderBar, HeaderButton } from './HeaderBar';
import { type ScreenContentProps, ScreenFrame } from './ScreenFrame';

interface Props extends ScreenContentProps {
  title?: string;
  actions?: ReactNode;
}

/** A pushed screen with a Back button. */
export function Screen({ title, actions, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const backButton = (
    <IconButton
      icon={Platform.OS === 'android' ? 'arrow-left' : 'chevron-left'}
      label={t('common.back')}
      onPress={closeScreen}
    />
  );

  return (
    <ScreenFrame
      {...props}
      header={
        <HeaderBar title={title} leading={backButton} trailing={actions} />
      }
    />
  );
}

/** A screen that slides up, saves as it goes and closes with Done. */
export function ModalScreen({
  title,
  ...props
}: Omit<Props, 'actions'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const doneButton = (
    <HeaderButton label={t('common.done')} onPress={closeScreen} />
  );

  return (
    <ScreenFrame
      {...props}
      header={<HeaderBar title={title} trailing={doneButton} />}
    />
  );
}

/** The root screen of a tab, with a large title. */
export function TabScreen({ title, actions, ...props }: Props): ReactNode {
  const header = (
    <>
      <HeaderBar trailing={actions} />
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.largeTitle}
      >
        {title}
      </Text>
    </>
  );

  return <ScreenFrame {...props} hasTabBar header={header} />;
}

const styles = StyleSheet.create({
  largeTitle: { paddingBottom: 8, paddingHorizontal: 20 },
});
