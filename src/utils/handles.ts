import { limits } from '../services/api/limits.generated';

/** Normalizes as the server does: trimmed, lowercased and without a leading @. */
export function normalizeHandle(text: string): string {
  return text.trim().toLowerCase().replace(/^@/, '');
}

/** Returns why `text` is not a valid handle, or undefined if it is one. */
export function getHandleError(text: string): string | undefined {
  const { minLength, maxLength, pattern } = limits.handle;
  const handle = normalizeHandle(text);
  if (!pattern.test(handle)) {
    return 'Use only the letters a to z, numbers and underscores.';
  }
  if (handle.length < minLength || handle.length > maxLength) {
    return `Use ${minLength} to ${maxLength} characters.`;
  }
  return undefined;
}
