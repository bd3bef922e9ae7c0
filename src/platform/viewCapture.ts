import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns the URI of a temporary file. On Android the view needs `collapsable={false}`. */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
}
