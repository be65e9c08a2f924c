import type { KeyValueStorage } from '@/services/Platform';
import type { StoreApi } from 'zustand/vanilla';
import type { StorageWriter } from './StorageWriter';
import { parseState, serializeState } from './storedValue';
import type { PersistedStoreDefinition } from './StoreDefinition';

export const KEY_PREFIX = 'warmside.';

/** 'rejected' is an invalid value or a newer version. */
export type LoadResult = 'loaded' | 'absent' | 'rejected';

/** Keeps one store under its own key, so that a rejected value affects no other store. */
export class PersistedStore<State> {
  readonly name: string;
  private readonly key: string;
  private readonly backupKey: string;
  /** A rejected value, until it has been copied to `backupKey`. */
  private rejectedJson: string | null = null;

  constructor(
    private readonly definition: PersistedStoreDefinition<State>,
    private readonly store: StoreApi<State>,
    private readonly storage: KeyValueStorage,
    private readonly writer: StorageWriter,
  ) {
    this.name = definition.name;
    this.key = KEY_PREFIX + definition.name;
    this.backupKey = `${this.key}.backup`;
  }

  /** Rejects when the read fails. Changes are stored only after a read has succeeded. */
  async load(): Promise<LoadResult> {
    const json = await this.storage.getItem(this.key);
    const state = json === null ? null : parseState(this.definition, json);
    if (state !== null) {
      this.store.setState(state, true);
    }
    this.store.subscribe(() => this.saveState());
    if (json === null) {
      return 'absent';
    }
    if (state === null) {
      this.rejectedJson = json;
      this.saveState();
      return 'rejected';
    }
    return 'loaded';
  }

  removeValues(): void {
    this.rejectedJson = null;
    for (const key of [this.key, this.backupKey]) {
      this.writer.enqueueWrite(key, () => this.storage.removeItem(key));
    }
  }

  private saveState(): void {
    this.writer.enqueueWrite(this.key, async () => {
      if (this.rejectedJson !== null) {
        await this.storage.setItem(this.backupKey, this.rejectedJson);
        this.rejectedJson = null;
      }
      await this.storage.setItem(this.key, serializeState(this.definition, this.store.getState()));
    });
  }
}
