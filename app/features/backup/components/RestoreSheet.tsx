import type { ReactNode } from 'react';
import size from 'lodash-es/size';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@app/components/Button';
import { FigureTiles } from '@app/components/FigureTiles';
import { Sheet } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { Text } from '@app/components/Text';
import type { Backup } from '@app/data/backup/backupFile';
import { toLocalDate } from '@app/data/dates';
import type { UserData } from '@app/data/entities';
import { countRecords } from '@app/data/monthlyTable';
import { useLocale } from '@app/i18n/LocaleProvider';

import type { BackupSource } from '../documentNames';
import { useFileTask } from '../hooks/useFileTask';

export type RestoreUserData = (
  userData: UserData,
  source: BackupSource,
) => Promise<void>;

interface Props {
  backup: Backup;
  source: BackupSource;
  message: string;
  onRestore: RestoreUserData;
}

export function RestoreSheet({
  backup: { createdAt, userData },
  source,
  message,
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const { isRunning, runFileTask } = useFileTask();

  async function restoreBackup() {
    await onRestore(userData, source);
    closeSheet();
  }

  return (
    <Sheet
      title={t('restore.confirmTitle')}
      subtitle={formatDate(toLocalDate(new Date(createdAt)), 'full')}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            tone="neutral"
            isDisabled={isRunning}
            onPress={closeSheet}
          />
          <Button
            label={t('restore.confirm')}
            isDisabled={isRunning}
            onPress={() => runFileTask(restoreBackup)}
          />
        </ButtonRow>
      }
    >
      <FigureTiles
        figures={[
          { label: t('tabs.lists'), value: formatNumber(size(userData.lists)) },
          {
            label: t('products.title'),
            value: formatNumber(size(userData.products)),
          },
          {
            label: t('tabs.prices'),
            value: formatNumber(countRecords(userData.priceRecords)),
          },
        ]}
      />
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
