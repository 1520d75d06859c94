import { type ReactNode, useRef } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { useAppNavigation, useCloseScreen } from '../hooks/useAppNavigation';
import { DiscardSheet } from '../sheets/FormSheet';
import { useOpenSheet } from '../sheets/sheetContexts';
import { HeaderBar, HeaderButton } from './HeaderBar';
import { type ScreenContentProps, ScreenFrame } from './ScreenFrame';

interface Props extends Omit<ScreenContentProps, 'toolbar'> {
  title: string;
  saveLabel?: string;
  isDirty: boolean;
  /** Shows a banner, because the invalid field can be out of view. */
  hasErrors?: boolean;
  /** Returns whether it saved, in which case the screen closes. */
  onSave(): boolean;
}

/** A screen with Cancel and Save that confirms before it discards changes. */
export function FormScreen({
  title,
  saveLabel,
  isDirty,
  hasErrors,
  onSave,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const openSheet = useOpenSheet();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else
      openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(action)} />);
  });

  function handleSavePress() {
    if (isSavedRef.current || !onSave()) return;
    isSavedRef.current = true;
    closeScreen();
  }

  const header = (
    <HeaderBar
      title={title}
      leading={
        <HeaderButton
          label={t('common.cancel')}
          weight="regular"
          onPress={closeScreen}
        />
      }
      trailing={
        <HeaderButton
          label={saveLabel ?? t('common.save')}
          onPress={handleSavePress}
        />
      }
    />
  );
  const errorBanner = hasErrors && (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={t('validation.summary')}
    />
  );
  return <ScreenFrame {...props} header={header} toolbar={errorBanner} />;
}
