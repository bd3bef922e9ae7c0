import { useEffect, useEffectEvent, useState } from 'react';

import type { ImageCache } from '../../src/platform/cachedImage';
import { isStoredFileUri, readStoredFile } from './browserFileStore';
import { fetchIfOnline } from './browserNetwork';

const CACHE_NAME = 'media';
const objectUrls = new Map<string, string>();

async function fetchThroughCache(url: string, headers: HeadersInit): Promise<Blob> {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(url);
  if (cachedResponse) {
    return cachedResponse.blob();
  }
  const response = await fetchIfOnline(url, { headers });
  if (!response.ok) {
    throw new Error(`GET url=${url} returned status=${response.status}`);
  }
  const blob = await response.blob();
  await cache.put(url, new Response(blob));
  return blob;
}

async function loadObjectUrl(uri: string, headers: HeadersInit): Promise<void> {
  if (objectUrls.has(uri)) {
    return;
  }
  const blob = await (isStoredFileUri(uri) ? readStoredFile(uri) : fetchThroughCache(uri, headers));
  objectUrls.set(uri, objectUrls.get(uri) ?? URL.createObjectURL(blob));
}

interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  onError?: () => void;
}

/** `<img>` and `<video>` cannot send a bearer token, so they are given the fetched bytes. */
export function useObjectUrl({ uri, headers = {}, onError }: MediaSource): string | undefined {
  const [, setLoadCount] = useState(0);
  const reportError = useEffectEvent(() => onError?.());
  const serializedHeaders = JSON.stringify(headers);

  useEffect(() => {
    let isCurrent = true;
    loadObjectUrl(uri, JSON.parse(serializedHeaders)).then(
      () => setLoadCount(count => count + 1),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, serializedHeaders]);

  return objectUrls.get(uri);
}

export const browserImageCache: ImageCache = {
  async clear() {
    objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
    await caches.delete(CACHE_NAME);
  },
};
