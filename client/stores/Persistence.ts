import type { KeyValueStorage } from '@/services/Platform';
import { getBackoffDelayMs } from '@shared/async/backoff';
import { sleep } from '@shared/async/timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PersistedSlots } from './PersistedSlots';
import { KEY_PREFIX, PersistedStore, type LoadResult } from './PersistedStore';
import { StorageWriter } from './StorageWriter';
import type {
  PersistedStoreDefinition,
  SlotsDefinition,
  StoreDefinition,
  StoreScope,
} from './StoreDefinition';

export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

type StoredValue = Pick<PersistedStore<unknown>, 'name' | 'load' | 'removeValues'>;

/** Creates the stores and keychain entries, so that one call loads, resets or erases them all. */
export class Persistence {
  private readonly resettableStores: { scope: StoreScope; reset(): void }[] = [];
  private readonly storedValues: StoredValue[] = [];
  private readonly secrets: Secret[] = [];
  private readonly writer: StorageWriter;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secureStorage: KeyValueStorage,
    private readonly onWriteError: () => void,
  ) {
    this.writer = new StorageWriter(onWriteError);
  }

  /** Must be called before `load()`. */
  createStore<State>(definition: StoreDefinition<State> | PersistedStoreDefinition<State>): StoreApi<State> {
    const { scope, initialState } = definition;
    const store = createStore<State>(() => initialState);
    this.resettableStores.push({ scope, reset: () => store.setState(initialState, true) });
    if ('schema' in definition) {
      this.storedValues.push(new PersistedStore(definition, store, this.storage, this.writer));
    }
    return store;
  }

  createSlots<Value>(definition: SlotsDefinition<Value>): PersistedSlots<Value> {
    const slots = new PersistedSlots(definition, this.storage, this.writer);
    this.resettableStores.push({ scope: definition.scope, reset: () => slots.removeValues() });
    return slots;
  }

  createSecret(name: string): Secret {
    const key = KEY_PREFIX + name;
    const secret: Secret = {
      read: () => this.secureStorage.getItem(key),
      write: (value) => this.secureStorage.setItem(key, value),
      remove: () => this.secureStorage.removeItem(key),
    };
    this.secrets.push(secret);
    return secret;
  }

  /**
   * Repeats a failed read until it succeeds, so that nothing acts on the defaults of a value that exists.
   * Resolves with the names of the stores whose value was rejected, and never rejects.
   */
  async load(onReadError: () => void): Promise<string[]> {
    const results = await Promise.all(this.storedValues.map((value) => loadWithRetry(value, onReadError)));
    // The iOS keychain outlives an uninstall.
    if (results.every((result) => result === 'absent')) {
      await this.removeSecrets().catch(this.onWriteError);
    }
    return this.storedValues.filter((_value, index) => results[index] === 'rejected').map(({ name }) => name);
  }

  /** Resolves when every earlier store change has been written. Rejects when a write has failed. */
  flush(): Promise<void> {
    return this.writer.flush();
  }

  resetStores(scope: 'app' | 'adapter'): void {
    this.resettableStores.filter((store) => store.scope === scope).forEach((store) => store.reset());
  }

  /** Erases the keychain entries, then resets the stores and removes their values. Rejects when any remains. */
  async clear(): Promise<void> {
    await this.removeSecrets();
    // A subscriber of one store can change another, so every reset precedes the first removal.
    this.resetStores('app');
    this.resetStores('adapter');
    this.storedValues.forEach((value) => value.removeValues());
    await this.flush();
  }

  dispose(): void {
    this.writer.cancelRetry();
  }

  private async removeSecrets(): Promise<void> {
    await Promise.all(this.secrets.map((secret) => secret.remove()));
  }
}

async function loadWithRetry(value: StoredValue, onReadError: () => void): Promise<LoadResult> {
  for (let retryIndex = 0; ; retryIndex += 1) {
    try {
      return await value.load();
    } catch {
      onReadError();
      await sleep(getBackoffDelayMs(retryIndex));
    }
  }
}
