import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../Services';

export const shareSheet: ShareSheet = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareFile: async ({ fileName, mimeType, content }) => {
    // The receiving app may read the file after the sheet closes, so the OS cleans it up.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
