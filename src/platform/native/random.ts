import 'react-native-get-random-values';

import type { RandomSource } from '../random';

// Hermes has no `crypto`. The import above installs this method, which `uuid` also calls.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const random: RandomSource = {
  getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};
