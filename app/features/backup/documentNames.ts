/** Backup files in the documents directory. */
export const BACKUP_DOCUMENTS = {
  /** Android's backup rules name this file. */
  automatic: 'automatic-backup.json',
  previousInstall: 'previous-install-backup.json',
  beforeRestore: 'before-restore-backup.json',
} as const;

export type BackupDocument = keyof typeof BACKUP_DOCUMENTS;

export type BackupSource = BackupDocument | 'pickedFile';

export const UNREADABLE_DATA_DOCUMENT = 'unreadable-data.json';
