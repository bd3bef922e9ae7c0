import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, mimeType }) {
    const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'dismissed';
  },
};
