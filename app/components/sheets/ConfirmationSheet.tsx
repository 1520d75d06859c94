import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './sheetContexts';

interface MessageProps {
  title: string;
  message: string;
}

interface ConfirmationProps extends MessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  function handleConfirmPress() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title}>
      <Text color="textSecondary">{message}</Text>
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          tone="neutral"
          onPress={closeSheet}
        />
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'strongDanger' : 'strongAccent'}
          onPress={handleConfirmPress}
        />
      </ButtonRow>
    </Sheet>
  );
}

export function MessageSheet({ title, message }: MessageProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  return (
    <Sheet title={title}>
      <Text color="textSecondary">{message}</Text>
      <Button label={t('common.ok')} onPress={closeSheet} />
    </Sheet>
  );
}
