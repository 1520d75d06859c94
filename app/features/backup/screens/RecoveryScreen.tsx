import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { Section } from '@app/components/rows/Section';
import { StandaloneScreen } from '@app/components/screens/StandaloneScreen';
import { SheetHost } from '@app/components/sheets/SheetHost';
import type { UserData } from '@app/data/entities';
import { NewerSchemaError } from '@app/data/migrations';
import { createUnsavedState } from '@app/redux/persistence/loadState';
import { writeState } from '@app/redux/persistence/writeState';
import { useServices } from '@app/services/ServicesContext';
import type { KeyValueStorage } from '@app/services/types';

import { BackupSources } from '../components/BackupSources';
import { FileTaskRow } from '../components/FileTaskRow';
import {
  BACKUP_DOCUMENTS,
  type BackupSource,
  UNREADABLE_DATA_DOCUMENT,
} from '../documentNames';

interface Props {
  loadError: unknown;
  onReload(): void;
}

/** Reads one key per call, so that an unreadable value, written as null, fails no other. */
async function serializeRawData(storage: KeyValueStorage): Promise<string> {
  const entries = {};
  for (const key of await storage.getAllKeys()) {
    Object.assign(
      entries,
      await storage.getMany([key]).catch(() => ({ [key]: null })),
    );
  }
  return JSON.stringify(entries);
}

/** Shown in place of the app when the stored data cannot be loaded. */
export function RecoveryScreen({ loadError, onReload }: Props): ReactNode {
  const { t } = useTranslation();
  const { files, sharing, storage } = useServices();
  const cause = loadError instanceof NewerSchemaError ? 'newer' : 'unreadable';

  async function shareRawData() {
    const content = await serializeRawData(storage);
    await sharing.shareFile({
      fileName: 'pennyshelf-raw-data.json',
      mimeType: 'application/json',
      content,
    });
  }

  async function restoreUserData(userData: UserData, source: BackupSource) {
    const { automatic, beforeRestore } = BACKUP_DOCUMENTS;
    await files.replaceDocument(
      UNREADABLE_DATA_DOCUMENT,
      await serializeRawData(storage),
    );
    // The automatic backup can be newer than the file, and the next change replaces it.
    if (source !== 'automatic' && (await files.hasDocument(automatic))) {
      await files.replaceDocument(
        beforeRestore,
        await files.readDocument(automatic),
      );
    }

    await writeState(
      storage,
      createUnsavedState(userData, await storage.getAllKeys()),
    );
    onReload();
  }

  return (
    <SheetHost>
      <StandaloneScreen>
        <EmptyState
          illustration="ringBuoy"
          title={t(`recovery.${cause}Title`)}
          message={t(`recovery.${cause}Message`)}
          action={{ label: t('common.retry'), onPress: onReload }}
        />
        <Section>
          <FileTaskRow
            icon="tray-arrow-up"
            title={t('recovery.export')}
            subtitle={t('recovery.exportDescription')}
            task={shareRawData}
          />
        </Section>
        <BackupSources
          confirmationMessage={t('recovery.confirmMessage')}
          onRestore={restoreUserData}
        />
      </StandaloneScreen>
    </SheetHost>
  );
}
