import { v4 } from 'uuid';

import type { RandomSource } from '../platform/random';

export function createUuid(random: RandomSource): string {
  return v4({ random: random.getBytes(16) });
}
