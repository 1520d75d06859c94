import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { serializeBackup } from '@app/data/backup/backupFile';
import { isUserDataEmpty } from '@app/data/userData';
import { useReduxStore } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

import type { RestoreUserData } from '../components/RestoreSheet';
import { BACKUP_DOCUMENTS } from '../documentNames';

/** The function replaces nothing unless the current data was saved first. */
export function useRestoreUserData(): RestoreUserData {
  const { t } = useTranslation();
  const { files } = useServices();
  const { getState } = useReduxStore();
  const navigation = useAppNavigation();
  const runOperation = useRunOperation();

  return async userData => {
    const currentUserData = selectUserData(getState());
    if (!isUserDataEmpty(currentUserData)) {
      await files.replaceDocument(
        BACKUP_DOCUMENTS.beforeRestore,
        serializeBackup(currentUserData, new Date().toISOString()),
      );
    }
    runOperation(operations.replaceUserData(userData), t('restore.done'));
    navigation.popTo('Tabs');
  };
}
