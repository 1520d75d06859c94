import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { NameSheet } from '@app/components/sheets/NameSheet';
import { LENGTH_LIMITS } from '@app/data/limits';
import { getNameKey } from '@app/data/text';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors/inventory';
import { operations } from '@app/redux/userDataSlice';

interface Props {
  /** The location to rename. Without it, the sheet adds one. */
  oldName?: string;
  onSaved?(location: string): void;
}

export function LocationNameSheet({ oldName, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatLocation } = useLocale();
  const runOperation = useRunOperation();
  const usedNameKeys = useAppSelector(selectLocations)
    .filter(location => location !== oldName)
    .flatMap(location => [location, formatLocation(location)])
    .map(getNameKey);

  function handleSave(newName: string) {
    runOperation(
      oldName
        ? operations.renameLocation({ oldName, newName })
        : operations.addLocation(newName),
    );
    onSaved?.(newName);
  }

  return (
    <NameSheet
      title={t(oldName ? 'locations.rename' : 'locations.new')}
      initialName={oldName}
      maxLength={LENGTH_LIMITS.location}
      getNameError={name =>
        usedNameKeys.includes(getNameKey(name))
          ? t('locations.duplicateName')
          : undefined
      }
      onSave={handleSave}
    />
  );
}
