import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '../../src/platform/shareSheet';
import type { ViewCapture } from '../../src/platform/viewCapture';

/** Saves the file as a browser download, named by its URI's fragment. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ uri }) {
    const [objectUrl = '', fileName = ''] = uri.split('#');
    const link = document.createElement('a');
    link.href = objectUrl;
    link.download = fileName;
    link.click();
    return 'shared';
  },
};

export const browserViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
    return `${dataUri}#threefold.png`;
  },
};
