import type { KeyValueStorage } from "@/lib/services";

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** The key of every successful write, in order. */
  readonly writtenKeys: string[] = [];
  readonly failingReadKeys = new Set<string>();
  readonly failingWriteKeys = new Set<string>();
  failReads = false;
  failWrites = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getItem(key: string): Promise<string | null> {
    if (this.failReads || this.failingReadKeys.has(key)) {
      throw new Error(`simulated read failure for "${key}"`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failWrites || this.failingWriteKeys.has(key)) {
      throw new Error(`simulated write failure for "${key}"`);
    }
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }
}
