// These conversions use the engine's built-ins, because Hermes interprets a loop over the bytes.

// Hermes has both since React Native 0.74, whose types omit them.
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;

/** Below the engine's limit on the number of arguments. */
const CHUNK_BYTE_COUNT = 8192;

/** Returns a string with one character per byte. */
function convertToBinaryString(bytes: Uint8Array): string {
  let binaryString = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    binaryString += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return binaryString;
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(convertToBinaryString(bytes));
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < binaryString.length; index++) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

/** Hermes has no TextDecoder, so the bytes are percent-encoded for the URI decoder. */
export function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(escape(convertToBinaryString(bytes)));
}
