import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../Services';
import { writeSharedFile } from './cachedFiles';

export const shareSheet: ShareSheet = {
  shareText: async (message) => {
    await Share.share({ message });
  },

  // The file is not deleted here: the receiving app may read it after the sheet closes.
  shareFile: async ({ fileName, mimeType, content }) =>
    shareAsync(writeSharedFile(fileName, content), { mimeType }),
};
