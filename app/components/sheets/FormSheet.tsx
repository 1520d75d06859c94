import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet, type SheetProps } from './Sheet';
import { useCurrentSheet, useOpenSheet } from './sheetContexts';

export function DiscardSheet({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmationSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
    />
  );
}

interface Props extends Omit<SheetProps, 'onCloseRequest'> {
  isDirty: boolean;
}

/** A sheet that confirms before it discards changes. */
export function FormSheet({ isDirty, ...props }: Props): ReactNode {
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = () =>
    openSheet(<DiscardSheet onDiscard={closeSheet} />);

  return (
    <Sheet {...props} onCloseRequest={isDirty ? confirmDiscard : undefined} />
  );
}
