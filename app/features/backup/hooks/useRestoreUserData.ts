import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { serializeBackup } from '@app/data/backup/backupFile';
import type { UserData } from '@app/data/entities';
import { isUserDataEmpty } from '@app/data/userData';
import { useReduxStore } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

import type { RestoreUserData } from '../components/RestoreSheet';
import { BACKUP_DOCUMENTS } from '../documentNames';

/**
 * Data that still equals a file that the user has. Saving it again would overwrite
 * the user's own data when several files are tried in a row.
 */
const pickedFileContents = new WeakSet<UserData>();

/** The function replaces nothing unless a copy of the current data exists. */
export function useRestoreUserData(): RestoreUserData {
  const { t } = useTranslation();
  const { files } = useServices();
  const { getState } = useReduxStore();
  const navigation = useAppNavigation();
  const runOperation = useRunOperation();

  return async (userData, source) => {
    const currentUserData = selectUserData(getState());
    if (
      !isUserDataEmpty(currentUserData) &&
      !pickedFileContents.has(currentUserData)
    ) {
      await files.replaceDocument(
        BACKUP_DOCUMENTS.beforeRestore,
        serializeBackup(currentUserData, new Date().toISOString()),
      );
    }
    if (source === 'pickedFile') pickedFileContents.add(userData);
    runOperation(operations.replaceUserData(userData), t('restore.done'));
    navigation.popTo('Tabs');
  };
}
