import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import noop from 'lodash-es/noop';
import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import {
  type Backup,
  parseBackup,
  serializeBackup,
} from '@app/data/backup/backupFile';
import type { UserData } from '@app/data/entities';
import { isUserDataEmpty } from '@app/data/userData';
import { useReduxStore } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';
import { useServices } from '@app/services/ServicesContext';
import type { Files } from '@app/services/types';

import { RestoreSheet } from '../components/RestoreSheet';
import { BACKUP_DOCUMENTS } from '../documentNames';
import { useRestoreUserData } from './useRestoreUserData';

const { automatic, previousInstall } = BACKUP_DOCUMENTS;

/**
 * An automatic backup beside an empty app comes from an earlier install. Copies
 * it out of reach of the next automatic backup. Calls `onFound` if no copy exists yet.
 */
async function preserveInheritedBackup(
  files: Files,
  launchUserData: UserData,
  onFound?: (backup: Backup) => void,
): Promise<void> {
  if (!isUserDataEmpty(launchUserData) || !(await files.hasDocument(automatic)))
    return;

  const text = await files.readDocument(automatic);
  const { backup } = parseBackup(text);
  const isPreserved =
    (await files.hasDocument(previousInstall)) &&
    (await files.readDocument(previousInstall)) === text;
  if (isPreserved || (backup && isUserDataEmpty(backup.userData))) return;

  if (backup) onFound?.(backup);
  await files.replaceDocument(previousInstall, text);
}

/** Offers an inherited backup at launch, and writes a new one on going to the background. */
export function useAutomaticBackup(): void {
  const { t } = useTranslation();
  const { files } = useServices();
  const { getState } = useReduxStore();
  const openSheet = useOpenSheet();
  const restoreUserData = useRestoreUserData();

  const offerRestore = useEffectEvent((backup: Backup) => {
    openSheet(
      <RestoreSheet
        backup={backup}
        source="automatic"
        message={t('restore.offerMessage')}
        onRestore={restoreUserData}
      />,
    );
  });

  useEffect(() => {
    const launchUserData = selectUserData(getState());
    let backedUpUserData = launchUserData;
    let preservation = preserveInheritedBackup(
      files,
      launchUserData,
      offerRestore,
    );
    // `backUpChanges` retries a failed copy.
    preservation.catch(noop);

    async function backUpChanges() {
      const userData = selectUserData(getState());
      if (userData === backedUpUserData) return;
      preservation = preservation.catch(() =>
        preserveInheritedBackup(files, launchUserData),
      );
      try {
        await preservation;
        await files.replaceDocument(
          automatic,
          serializeBackup(userData, new Date().toISOString()),
        );
        backedUpUserData = userData;
      } catch {
        // The previous file is intact, and the next move to the background retries.
      }
    }

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') backUpChanges();
    });
    return () => subscription.remove();
  }, [files, getState]);
}
