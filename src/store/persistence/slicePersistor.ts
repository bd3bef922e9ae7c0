import { shallowEqual } from 'react-redux';

import { createSerialQueue } from '../../utils/createSerialQueue';
import {
  ACCOUNT_SLICE_NAMES,
  DEVICE_SLICE_NAMES,
  type RootState,
  type SliceName,
} from '../rootReducer';
import type { StoredSlices } from '../sessionSlice';
import type { EncryptedStorage } from './encryptedStorage';

const DEVICE_KEY = 'device';
const ACCOUNT_KEY_PREFIX = 'account/';

/**
 * Stores the slices that must not be lost. An account's slices share one record, so an action that
 * changes several of them, such as turning an autosave into a draft, is stored atomically.
 */
export class SlicePersistor {
  private readonly storage: EncryptedStorage;
  private readonly getState: () => RootState;
  private readonly enqueue = createSerialQueue();
  private readonly writtenRecords = new Map<string, StoredSlices>();

  constructor(storage: EncryptedStorage, getState: () => RootState) {
    this.storage = storage;
    this.getState = getState;
  }

  readDeviceSlices(): Promise<StoredSlices> {
    return this.readRecord(DEVICE_KEY);
  }

  readAccountSlices(userId: string): Promise<StoredSlices> {
    return this.readRecord(ACCOUNT_KEY_PREFIX + userId);
  }

  async readAllAccountSlices(): Promise<StoredSlices[]> {
    const keys = await this.storage.listKeys(ACCOUNT_KEY_PREFIX);
    return Promise.all(keys.map(key => this.readRecord(key)));
  }

  removeAccountSlices(userId: string): Promise<void> {
    return this.enqueue(() => {
      this.writtenRecords.delete(ACCOUNT_KEY_PREFIX + userId);
      return this.storage.removeValues(ACCOUNT_KEY_PREFIX + userId);
    });
  }

  /** Resolves once the current state is on disk, and rejects if a write fails. */
  flush(): Promise<void> {
    const requestedState = this.getState();
    const userId = requestedState.session.user?.id;
    return this.enqueue(async () => {
      // Writing the newest state coalesces a burst of changes, unless a sign-out has reset it.
      const state = this.getState();
      if (userId !== undefined) {
        const accountState = state.session.user?.id === userId ? state : requestedState;
        await this.writeRecord(ACCOUNT_KEY_PREFIX + userId, ACCOUNT_SLICE_NAMES, accountState);
      }
      await this.writeRecord(DEVICE_KEY, DEVICE_SLICE_NAMES, state);
    });
  }

  private readRecord(key: string): Promise<StoredSlices> {
    return this.enqueue(async () => (await this.storage.readValue<StoredSlices>(key)) ?? {});
  }

  private async writeRecord(key: string, names: SliceName[], state: RootState): Promise<void> {
    const record = Object.fromEntries(names.map(name => [name, state[name]]));
    if (!shallowEqual(record, this.writtenRecords.get(key))) {
      await this.storage.writeValue(key, record);
      this.writtenRecords.set(key, record);
    }
  }
}

export function hasPersistedChange(state: RootState, previousState: RootState): boolean {
  return [...DEVICE_SLICE_NAMES, ...ACCOUNT_SLICE_NAMES].some(
    name => state[name] !== previousState[name],
  );
}
