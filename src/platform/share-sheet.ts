import { Share } from 'react-native';

import type { ShareSheet } from '../services/share-sheet';

export const systemShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
