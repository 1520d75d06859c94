import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { ChipGroup } from '@app/components/ChipGroup';
import { GroupLabel } from '@app/components/rows/Section';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';

import { useStoreOptions } from '../hooks/useStoreOptions';
import { NewStoreSheet } from './StoreNameSheets';

interface Props {
  storeId: string | undefined;
  /** Makes a new store part of the previous operation, for Undo. */
  isContinuation?: boolean;
  /** Pressing the selected store clears the selection. */
  onChange(storeId: string | undefined): void;
}

export function StorePicker({
  storeId,
  isContinuation,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const options = useStoreOptions();

  return (
    <View>
      <GroupLabel title={t('stores.store')} />
      <ChipGroup
        label={t('stores.store')}
        options={options}
        value={storeId}
        onChange={pressedId =>
          onChange(pressedId === storeId ? undefined : pressedId)
        }
      >
        <Chip
          icon="plus"
          tone="accent"
          label={t('stores.new')}
          onPress={() =>
            openSheet(
              <NewStoreSheet
                isContinuation={isContinuation}
                onCreate={onChange}
              />,
            )
          }
        />
      </ChipGroup>
    </View>
  );
}
