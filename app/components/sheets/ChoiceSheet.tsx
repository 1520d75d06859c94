import type { ReactNode } from 'react';

import { type Action, Button } from '../Button';
import type { Option } from '../ChipGroup';
import { RadioRow } from '../rows/RadioRow';
import { Sheet, SheetRows } from './Sheet';
import { useCurrentSheet } from './sheetContexts';

interface Props<Value> {
  title: string;
  options: readonly (Option<Value> & { picture?: ReactNode })[];
  value?: Value;
  /** Creates an option that is not in the list. */
  createAction?: Action;
  onSelect(value: Value): void;
}

export function ChoiceSheet<Value>({
  title,
  options,
  value,
  createAction,
  onSelect,
}: Props<Value>): ReactNode {
  const { closeSheet } = useCurrentSheet();

  function handleOptionPress(selectedValue: Value) {
    closeSheet();
    onSelect(selectedValue);
  }

  function handleCreatePress() {
    closeSheet();
    createAction?.onPress();
  }

  return (
    <Sheet title={title}>
      <SheetRows>
        {options.map((option, index) => (
          <RadioRow
            key={index}
            title={option.label}
            picture={option.picture}
            isSelected={option.value === value}
            onPress={() => handleOptionPress(option.value)}
          />
        ))}
      </SheetRows>
      {createAction && (
        <Button
          icon="plus"
          tone="accent"
          label={createAction.label}
          onPress={handleCreatePress}
        />
      )}
    </Sheet>
  );
}
