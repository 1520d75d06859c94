import { Platform } from 'react-native';
import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV_FILE = {
  fileName: 'My Items.csv',
  mimeType: 'text/csv',
  content: 'Crème,2',
};

function mockShareResult({ success }: { success: boolean }) {
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true }) => {
      if (!success && failOnCancel) {
        throw new Error('User did not share');
      }
      return { success, message: '' };
    });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockShareResult({ success: true });
});

describe('shareText', () => {
  it('passes the text as the message', async () => {
    await sharing.shareText('Milk');

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Milk' }),
    );
  });

  it('resolves when the share sheet is cancelled', async () => {
    mockShareResult({ success: false });

    await expect(sharing.shareText('Milk')).resolves.toBeUndefined();
  });
});

describe('shareFile', () => {
  it('writes the content to the cache directory as UTF-8', async () => {
    await sharing.shareFile(CSV_FILE);

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/My Items.csv',
      'Crème,2',
      'utf8',
    );
  });

  it('shares the encoded file URL with its MIME type', async () => {
    await sharing.shareFile(CSV_FILE);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'file:///cache/My%20Items.csv',
        type: 'text/csv',
      }),
    );
  });

  it('resolves to true after a completed share', async () => {
    expect(await sharing.shareFile(CSV_FILE)).toBe(true);
  });

  it('treats an unsuccessful result as a cancellation only on iOS', async () => {
    mockShareResult({ success: false });

    expect(await sharing.shareFile(CSV_FILE)).toBe(
      Platform.select({ ios: false, android: true }),
    );
  });

  it('opens no share sheet when the write fails', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(sharing.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

    await expect(sharing.shareFile(CSV_FILE)).rejects.toThrow('activityError');
  });
});
