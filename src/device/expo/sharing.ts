import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';
import { getFile } from './file-system';

export const expoSharing: Sharing = {
  shareFile: ({ path, mime }) => shareAsync(getFile(path).uri, { mimeType: mime }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
