import type { KeyValueStorage } from '@/services/Platform';

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Counts the successful `setItem` calls. */
  writeCount = 0;
  /** Makes `setItem` and `removeItem` reject. */
  failsWrites = false;
  failsReads = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string) {
    if (this.failsReads) {
      throw new Error(`failsReads is set; key ${key} was not read`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.assertWritable(key);
    this.writeCount += 1;
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.assertWritable(key);
    this.values.delete(key);
  }

  private assertWritable(key: string) {
    if (this.failsWrites) {
      throw new Error(`failsWrites is set; key ${key} was not written`);
    }
  }
}
