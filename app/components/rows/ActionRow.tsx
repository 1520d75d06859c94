import type { ReactNode } from 'react';

import type { Action } from '../Button';
import { IconTile } from '../PictureTile';
import { Row } from './Row';

export interface RowAction extends Required<Action> {
  description?: string;
  isDestructive?: boolean;
}

export function ActionRow({
  label,
  description,
  icon,
  isDestructive,
  onPress,
}: RowAction): ReactNode {
  return (
    <Row
      title={label}
      titleColor={isDestructive ? 'danger' : 'textPrimary'}
      subtitle={description}
      picture={
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      }
      onPress={onPress}
    />
  );
}
