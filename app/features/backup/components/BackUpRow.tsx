import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@app/components/hooks/useToday';
import { serializeBackup } from '@app/data/backup/backupFile';
import { toLocalDate } from '@app/data/dates';
import { getAge } from '@app/i18n/getAge';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectSettings, selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

import { FileTaskRow } from './FileTaskRow';

export function BackUpRow(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { dispatch, getState } = useReduxStore();
  const today = useToday();
  const lastBackupAt = useAppSelector(
    state => selectSettings(state).lastBackupAt,
  );
  const age =
    lastBackupAt && getAge(toLocalDate(new Date(lastBackupAt)), today);

  async function shareBackup() {
    const timestamp = new Date().toISOString();
    const isShared = await sharing.shareFile({
      fileName: `pennyshelf-backup-${today}.json`,
      mimeType: 'application/json',
      content: serializeBackup(selectUserData(getState()), timestamp),
    });
    if (isShared)
      dispatch(operations.updateSettings({ lastBackupAt: timestamp }));
  }

  return (
    <FileTaskRow
      icon="tray-arrow-up"
      title={t('backup.title')}
      subtitle={
        age
          ? t(`backup.age.${age.unit}`, { count: age.count })
          : t('backup.never')
      }
      task={shareBackup}
    />
  );
}
