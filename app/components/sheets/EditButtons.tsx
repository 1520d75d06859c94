import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../Button';

interface Props {
  onDelete(): void;
  onSave(): void;
}

/** The footer of a sheet that edits an item. */
export function EditButtons({ onDelete, onSave }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button label={t('common.delete')} tone="danger" onPress={onDelete} />
      <Button label={t('common.save')} onPress={onSave} />
    </ButtonRow>
  );
}
