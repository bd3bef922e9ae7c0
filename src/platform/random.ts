export interface RandomSource {
  /** Returns cryptographically secure bytes. */
  getBytes(byteCount: number): Uint8Array;
}
