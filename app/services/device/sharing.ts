import { Platform } from 'react-native';
import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content }) {
    // The library's Android file provider exposes the cache directory. The file
    // stays there because the receiving app can read it after `open` resolves.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    const { success } = await Share.open({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
    // Android's send intent has no result, so `success` is also false after
    // most completed shares.
    return success || Platform.OS === 'android';
  },
};
