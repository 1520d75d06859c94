import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Calendar } from '../forms/Calendar';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './sheetContexts';

interface Props {
  title: string;
  date: string | undefined;
  maxDate?: string;
  onSelect(date: string): void;
  onClear?(): void;
}

export function DateSheet({
  title,
  date,
  maxDate,
  onSelect,
  onClear,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  function handleSelect(selectedDate: string) {
    closeSheet();
    onSelect(selectedDate);
  }

  function handleClearPress() {
    closeSheet();
    onClear?.();
  }

  return (
    <Sheet title={title}>
      <Calendar selectedDate={date} maxDate={maxDate} onSelect={handleSelect} />
      {onClear && date !== undefined && (
        <Button
          label={t('calendar.clear')}
          tone="neutral"
          onPress={handleClearPress}
        />
      )}
    </Sheet>
  );
}
