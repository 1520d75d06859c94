import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { Section } from '@app/components/rows/Section';
import { StandaloneScreen } from '@app/components/screens/StandaloneScreen';
import { SheetHost } from '@app/components/sheets/SheetHost';
import type { UserData } from '@app/data/entities';
import { NewerSchemaError } from '@app/data/migrations';
import { createUnsavedState } from '@app/redux/persistence/loadState';
import { readAllEntries } from '@app/redux/persistence/storageBatches';
import { writeState } from '@app/redux/persistence/writeState';
import { useServices } from '@app/services/ServicesContext';

import { BackupSources } from '../components/BackupSources';
import { FileTaskRow } from '../components/FileTaskRow';
import { UNREADABLE_DATA_DOCUMENT } from '../documentNames';

interface Props {
  loadError: unknown;
  onReload(): void;
}

/** Shown in place of the app when the stored data cannot be loaded. */
export function RecoveryScreen({ loadError, onReload }: Props): ReactNode {
  const { t } = useTranslation();
  const { files, sharing, storage } = useServices();
  const cause = loadError instanceof NewerSchemaError ? 'newer' : 'unreadable';

  async function shareRawData() {
    const content = JSON.stringify(await readAllEntries(storage));
    await sharing.shareFile({
      fileName: 'pennyshelf-raw-data.json',
      mimeType: 'application/json',
      content,
    });
  }

  async function restoreUserData(userData: UserData) {
    // A storage that cannot be read must not block the restore.
    const entries = await readAllEntries(storage).catch(() => undefined);
    if (entries)
      await files.replaceDocument(
        UNREADABLE_DATA_DOCUMENT,
        JSON.stringify(entries),
      );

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
