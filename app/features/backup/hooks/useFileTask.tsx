import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from '@app/components/sheets/ConfirmationSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { MAX_FILE_MEGABYTES } from '@app/data/limits';
import { FileEncodingError, FileTooLargeError } from '@app/services/fileErrors';

interface FileTask {
  isRunning: boolean;
  /** Runs one task at a time and tells the user why it failed. */
  runFileTask(task: () => Promise<unknown>): Promise<void>;
}

/** Lets React paint before a long synchronous step. */
function waitForNextFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

export function useFileTask(): FileTask {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [isRunning, setIsRunning] = useState(false);

  function getErrorMessage(error: unknown) {
    if (error instanceof FileTooLargeError)
      return t('files.tooLarge', { limit: MAX_FILE_MEGABYTES });
    return t(
      error instanceof FileEncodingError
        ? 'files.wrongEncoding'
        : 'files.failed',
    );
  }

  async function runFileTask(task: () => Promise<unknown>) {
    if (isRunning) return;

    setIsRunning(true);
    try {
      await waitForNextFrame();
      await task();
    } catch (error) {
      openSheet(
        <MessageSheet
          title={t('files.errorTitle')}
          message={getErrorMessage(error)}
        />,
      );
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runFileTask };
}
