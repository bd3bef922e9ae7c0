import { createSerialQueue } from '../../utils/createSerialQueue';
import type { EncryptedStorage } from './encryptedStorage';

const KEY_PREFIX = 'pages/';
export const MAX_PAGES_PER_ENDPOINT = 5;

export interface PageId {
  userId: string;
  endpointName: string;
  queryCacheKey: string;
}

interface StoredPage {
  queryCacheKey: string;
  data: unknown;
}

function getStorageKey({ userId, endpointName }: PageId): string {
  return `${KEY_PREFIX}${userId}/${endpointName}`;
}

/** Offline copies of query results: the most recently written few of each endpoint. */
export class PageCache {
  private readonly storage: EncryptedStorage;
  private readonly enqueue = createSerialQueue();

  constructor(storage: EncryptedStorage) {
    this.storage = storage;
  }

  async readPage(pageId: PageId): Promise<unknown> {
    const pages = await this.enqueue(() => this.readPages(getStorageKey(pageId)));
    return pages.find(page => page.queryCacheKey === pageId.queryCacheKey)?.data;
  }

  /** Undefined `data` removes the page. */
  writePage(pageId: PageId, data: unknown): Promise<void> {
    const { queryCacheKey } = pageId;
    return this.enqueue(async () => {
      const storedPages = await this.readPages(getStorageKey(pageId));
      const otherPages = storedPages.filter(page => page.queryCacheKey !== queryCacheKey);
      const pages = data === undefined ? otherPages : [{ queryCacheKey, data }, ...otherPages];
      await this.storage.writeValue(getStorageKey(pageId), pages.slice(0, MAX_PAGES_PER_ENDPOINT));
    });
  }

  removePagesContaining(id: string): Promise<void> {
    return this.enqueue(async () => {
      for (const key of await this.storage.listKeys(KEY_PREFIX)) {
        const pages = await this.readPages(key);
        const otherPages = pages.filter(page => !JSON.stringify(page).includes(id));
        await this.storage.writeValue(key, otherPages);
      }
    });
  }

  clear(): Promise<void> {
    return this.enqueue(() => this.storage.removeValues(KEY_PREFIX));
  }

  private async readPages(key: string): Promise<StoredPage[]> {
    return (await this.storage.readValue<StoredPage[]>(key)) ?? [];
  }
}
