import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { storeCapture } from './fileStore';
import { toPath } from './fileSystem';

export const viewCapture: ViewCapture = {
  async capturePng(viewRef) {
    // On Android, view-shot may write to external storage, from which react-native-share fails.
    return storeCapture(toPath(await captureRef(viewRef, { format: 'png' })));
  },
};
