import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@app/components/rows/Section';
import { MessageSheet } from '@app/components/sheets/ConfirmationSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { type BackupError, parseBackup } from '@app/data/backup/backupFile';
import { useServices } from '@app/services/ServicesContext';

import {
  BACKUP_DOCUMENTS,
  type BackupDocument,
  type BackupSource,
} from '../documentNames';
import { FileTaskRow } from './FileTaskRow';
import { RestoreSheet, type RestoreUserData } from './RestoreSheet';

const DOCUMENTS: BackupDocument[] = [
  'beforeRestore',
  'previousInstall',
  'automatic',
];

function useExistingDocuments() {
  const { files } = useServices();
  const [documents, setDocuments] = useState<BackupDocument[]>([]);

  useEffect(() => {
    Promise.allSettled(
      DOCUMENTS.map(document => files.hasDocument(BACKUP_DOCUMENTS[document])),
    ).then(results => {
      const flags = results.map(
        result => result.status === 'fulfilled' && result.value,
      );
      setDocuments(DOCUMENTS.filter((_document, index) => flags[index]));
    });
  }, [files]);

  return documents;
}

interface Props {
  confirmationMessage: string;
  onRestore: RestoreUserData;
}

/** The file dialog and the backups on this phone, each validated and confirmed. */
export function BackupSources({
  confirmationMessage,
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const openSheet = useOpenSheet();
  const documents = useExistingDocuments();

  function getErrorMessage(error: BackupError) {
    if (error.code === 'limitExceeded')
      return t(`limits.${error.limitName}`, { limit: error.limit });
    return t(`restore.errors.${error.code}`, error);
  }

  function confirmRestore(source: BackupSource, text: string | undefined) {
    if (text === undefined) return;

    const { backup, error } = parseBackup(text);
    if (error)
      openSheet(
        <MessageSheet
          title={t('restore.errorTitle')}
          message={getErrorMessage(error)}
        />,
      );
    else
      openSheet(
        <RestoreSheet
          backup={backup}
          source={source}
          message={confirmationMessage}
          onRestore={onRestore}
        />,
      );
  }

  return (
    <Section hasPictures title={t('restore.sources')}>
      <FileTaskRow
        icon="folder-open-outline"
        title={t('restore.chooseFile')}
        task={async () =>
          confirmRestore('pickedFile', await files.pickTextFile())
        }
      />
      {documents.map(document => (
        <FileTaskRow
          key={document}
          icon="history"
          title={t(`restore.documents.${document}`)}
          task={async () =>
            confirmRestore(
              document,
              await files.readDocument(BACKUP_DOCUMENTS[document]),
            )
          }
        />
      ))}
    </Section>
  );
}
