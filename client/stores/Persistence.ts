import { SerialQueue } from '@shared/async/SerialQueue';
import type { KeyValueStorage } from '@/services/Platform';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const KEY_PREFIX = 'warmside.';

export interface PersistedStoreDefinition<State> {
  name: string;
  /** The format of the stored value. A schema change that rejects an older value needs a new version and a migration. */
  version: number;
  schema: z.ZodType<State>;
  initialState: State;
}

export interface Secret {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

interface StoreRecord {
  /** Resolves with false when the storage certainly holds no value for this store. */
  load(): Promise<boolean>;
  reset(): void;
  remove(): Promise<void>;
}

/** Creates the stores and keychain entries that outlive the process, so that one call loads or erases them all. */
export class Persistence {
  private readonly records: StoreRecord[] = [];
  private readonly secrets: Secret[] = [];
  private readonly writeQueue = new SerialQueue();
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly secureStorage: KeyValueStorage,
    private readonly onWriteError: (error: unknown) => void,
  ) {}

  /** Must be called before `load()`. Each store has its own key, so an unreadable value affects no other store. */
  createStore<State extends object>(definition: PersistedStoreDefinition<State>): StoreApi<State> {
    const { name, version, schema, initialState } = definition;
    const key = KEY_PREFIX + name;
    const envelopeSchema = z.object({ version: z.literal(version), state: schema });
    const store = createStore<State>(() => initialState);
    const load = async (): Promise<boolean> => {
      let hasStoredValue = true;
      try {
        const json = await this.storage.getItem(key);
        hasStoredValue = json !== null;
        if (json !== null) {
          store.setState(envelopeSchema.parse(JSON.parse(json)).state, true);
        }
      } catch {
        // The store keeps initialState, and the unreadable value stays in the storage until the next change.
      }
      store.subscribe(
        (state) =>
          void this.enqueueWrite(() => this.storage.setItem(key, JSON.stringify({ version, state }))),
      );
      return hasStoredValue;
    };
    this.records.push({
      load,
      reset: () => store.setState(initialState, true),
      remove: () => this.enqueueWrite(() => this.storage.removeItem(key)),
    });
    return store;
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

  /** Never rejects. The iOS keychain outlives an uninstall, so a launch with no stored value clears it. */
  async load(): Promise<void> {
    const storedValueFlags = await Promise.all(this.records.map((record) => record.load()));
    if (!storedValueFlags.includes(true)) {
      await this.removeSecrets().catch(this.onWriteError);
    }
  }

  /** Resolves when every earlier store change has been written. Rejects when the latest write failed. */
  flush(): Promise<void> {
    return this.lastWrite;
  }

  /** Erases the keychain entries, then resets every store and removes its value. Rejects when any remains. */
  async clear(): Promise<void> {
    await this.removeSecrets();
    // A subscriber of one store can change another, so every reset precedes the first removal.
    this.records.forEach((record) => record.reset());
    await Promise.all(this.records.map((record) => record.remove()));
  }

  private async removeSecrets(): Promise<void> {
    await Promise.all(this.secrets.map((secret) => secret.remove()));
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.writeQueue.enqueue(write);
    this.lastWrite.catch(this.onWriteError);
    return this.lastWrite;
  }
}
