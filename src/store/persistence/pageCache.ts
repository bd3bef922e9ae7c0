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

/** Storage keys are not encrypted, so a page's key has a slot number and not the query's arguments. */
interface Slot {
  queryCacheKey: string;
  storageKey: string;
}

function getIndexKey({ userId, endpointName }: PageId): string {
  return `${KEY_PREFIX}${userId}/${endpointName}`;
}

/**
 * Offline copies of query results: the most recently written few of each endpoint. Encryption blocks
 * the JavaScript thread, so each page is its own record, decrypted once and written only on a change.
 */
export class PageCache {
  private readonly storage: EncryptedStorage;
  private readonly enqueue = createSerialQueue();
  /** The decrypted content of the storage keys that have been read or written. */
  private readonly records = new Map<string, unknown>();
  /** The newest queued write of each query. */
  private readonly queuedPages = new Map<string, StoredPage>();

  constructor(storage: EncryptedStorage) {
    this.storage = storage;
  }

  readPage(pageId: PageId): Promise<unknown> {
    return this.enqueue(async () => {
      const slot = await this.findSlot(pageId);
      const page = slot && (await this.readRecord<StoredPage>(slot.storageKey));
      // A slot keeps its previous page if the app is killed just after reassigning it.
      return page?.queryCacheKey === pageId.queryCacheKey ? page.data : undefined;
    });
  }

  /** Undefined `data` removes the page. A later write of the same page replaces a queued one. */
  writePage(pageId: PageId, data: unknown): Promise<void> {
    const page = { queryCacheKey: pageId.queryCacheKey, data };
    this.queuedPages.set(page.queryCacheKey, page);
    return this.enqueue(async () => {
      if (this.queuedPages.get(page.queryCacheKey) !== page) {
        return;
      }
      this.queuedPages.delete(page.queryCacheKey);
      const slot = await (data === undefined ? this.findSlot(pageId) : this.assignSlot(pageId));
      if (slot) {
        await this.writeRecord(slot.storageKey, page);
      }
    });
  }

  removePagesContaining(id: string): Promise<void> {
    return this.enqueue(async () => {
      for (const key of await this.storage.listKeys(KEY_PREFIX)) {
        const record = await this.readRecord<StoredPage | Slot[]>(key);
        if (record && !Array.isArray(record) && JSON.stringify(record).includes(id)) {
          await this.writeRecord(key, null);
        }
      }
    });
  }

  clear(): Promise<void> {
    return this.enqueue(() => {
      this.records.clear();
      return this.storage.removeValues(KEY_PREFIX);
    });
  }

  /** Returns the endpoint's slots, most recently written first. */
  private async readIndex(pageId: PageId): Promise<Slot[]> {
    return (await this.readRecord<Slot[]>(getIndexKey(pageId))) ?? [];
  }

  private async findSlot(pageId: PageId): Promise<Slot | undefined> {
    return (await this.readIndex(pageId)).find(slot => slot.queryCacheKey === pageId.queryCacheKey);
  }

  /** Gives the page the slot that it has, or else a new one, or else the oldest. */
  private async assignSlot(pageId: PageId): Promise<Slot> {
    const slots = await this.readIndex(pageId);
    const reusedSlot = (await this.findSlot(pageId)) ?? slots.at(MAX_PAGES_PER_ENDPOINT - 1);
    const storageKey = reusedSlot?.storageKey ?? `${getIndexKey(pageId)}/${slots.length}`;
    const slot = { queryCacheKey: pageId.queryCacheKey, storageKey };
    const otherSlots = slots.filter(otherSlot => otherSlot !== reusedSlot);
    await this.writeRecord(getIndexKey(pageId), [slot, ...otherSlots]);
    return slot;
  }

  private async readRecord<Value>(key: string): Promise<Value | null | undefined> {
    if (!this.records.has(key)) {
      this.records.set(key, await this.storage.readValue(key));
    }
    return this.records.get(key) as Value | null | undefined;
  }

  private async writeRecord(key: string, value: unknown): Promise<void> {
    if (JSON.stringify(value) !== JSON.stringify(this.records.get(key))) {
      await this.storage.writeValue(key, value);
      this.records.set(key, value);
    }
  }
}
