import type { ReactNode } from 'react';
import compact from 'lodash-es/compact';

import { ActionRow, type RowAction } from '../rows/ActionRow';
import { Sheet, type SheetProps, SheetRows } from './Sheet';
import { useCurrentSheet } from './sheetContexts';

interface Props extends Pick<SheetProps, 'title' | 'subtitle' | 'picture'> {
  /** `false` entries are skipped. */
  actions: (RowAction | false)[];
}

export function MenuSheet({ actions, ...sheetProps }: Props): ReactNode {
  const { closeSheet } = useCurrentSheet();

  return (
    <Sheet {...sheetProps}>
      <SheetRows>
        {compact(actions).map(action => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              closeSheet();
              action.onPress();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
