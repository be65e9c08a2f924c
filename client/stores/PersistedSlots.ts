import type { KeyValueStorage } from '@/services/Platform';
import { KEY_PREFIX } from './PersistedStore';
import type { StorageWriter } from './StorageWriter';
import { parseState, serializeState } from './storedValue';
import type { SlotsDefinition } from './StoreDefinition';

/**
 * A cache of values under the keys "warmside.<name>.<slot index>", each read on demand and written alone. The fixed
 * number of slots bounds its size, and lets it be erased without a list of keys.
 */
export class PersistedSlots<Value> {
  private eraseCount = 0;

  constructor(
    private readonly definition: SlotsDefinition<Value>,
    private readonly storage: KeyValueStorage,
    private readonly writer: StorageWriter,
  ) {}

  /** Resolves with null for a value that is absent, invalid or unreadable. Indexes `slotCount` apart share a slot. */
  async readValue(index: number): Promise<Value | null> {
    const { eraseCount } = this;
    const json = await this.writer
      .flush()
      .then(() => this.storage.getItem(this.getKey(index)))
      .catch(() => null);
    return json === null || eraseCount !== this.eraseCount ? null : parseState(this.definition, json);
  }

  writeValue(index: number, value: Value): void {
    const key = this.getKey(index);
    this.writer.enqueueWrite(key, () => this.storage.setItem(key, serializeState(this.definition, value)));
  }

  removeValues(): void {
    this.eraseCount += 1;
    for (let index = 0; index < this.definition.slotCount; index += 1) {
      const key = this.getKey(index);
      this.writer.enqueueWrite(key, () => this.storage.removeItem(key));
    }
  }

  private getKey(index: number): string {
    return `${KEY_PREFIX}${this.definition.name}.${index % this.definition.slotCount}`;
  }
}
