import type { KeyValueStore } from '../../src/services/Services';

/** Android's SQLite cursor window: a larger value can be written but never read back. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getItem(key: string) {
    this.assertReadable();
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}".`);
    }
    return value;
  }

  async setItem(key: string, value: string) {
    this.assertWritable();
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.assertWritable();
    this.values.delete(key);
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.values.keys()];
  }

  private assertReadable() {
    if (this.shouldFailReads) {
      throw new Error('Storage read failed: shouldFailReads is true.');
    }
  }

  private assertWritable() {
    if (this.shouldFailWrites) {
      throw new Error('Storage write failed: shouldFailWrites is true.');
    }
  }
}
