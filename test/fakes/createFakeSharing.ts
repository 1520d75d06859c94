import type { SharedFile, Sharing } from '@app/services/types';

type ShareOutcome = 'shared' | 'cancelled' | 'error';

/** Records everything passed to the share sheet, whatever the outcome. */
export interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedFiles: SharedFile[];
  setOutcome(outcome: ShareOutcome): void;
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  let outcome: ShareOutcome = 'shared';

  function openShareSheet(): boolean {
    if (outcome === 'error') {
      throw new Error('Share sheet failed to open');
    }
    return outcome === 'shared';
  }

  return {
    sharedTexts,
    sharedFiles,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    async shareText(text) {
      sharedTexts.push(text);
      openShareSheet();
    },
    async shareFile(file) {
      sharedFiles.push(file);
      return openShareSheet();
    },
  };
}
