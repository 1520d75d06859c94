import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Row, type RowProps } from './Row';

interface Props extends Pick<
  RowProps,
  'title' | 'subtitle' | 'picture' | 'value' | 'onPress'
> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...props }: Props): ReactNode {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'accent' : 'textPrimary'}
      accessory={isSelected && <Icon name="check" size={22} />}
    />
  );
}
