import { z } from "zod";
import { logHandledError } from "../log";
import type { KeyValueStorage } from "../services";
import { NewerFormatError, parseValue, serializeValue } from "./versioned-value";

export const INDEX_KEY = "index";
const indexSchema = z.array(z.string());

/** Android cannot read back a value that exceeds its 2 MB cursor window. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

export type UnreadableReason = "damaged" | "newer-format";

export class UnreadableValueError extends Error {}
export class ValueTooLargeError extends Error {}

function assertWithinSizeLimit(key: string, json: string): void {
  if (json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new ValueTooLargeError(
      `value of "${key}" must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/**
 * Versioned values in a key-value storage that never overwrites a value it could not read.
 *
 * After one failed read, iOS reports a value as missing. An index of the keys that have been
 * written tells that case from a key that never existed. The caller serializes writes.
 */
export class GuardedStorage {
  private readonly unreadableKeys = new Map<string, UnreadableReason>();
  private readonly existingKeys = new Set<string>();
  /** Undefined when the index is absent or unreadable. */
  private indexedKeys: Set<string> | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  getUnreadableKeys(): ReadonlyMap<string, UnreadableReason> {
    return new Map(this.unreadableKeys);
  }

  /** Call before `read`. */
  async loadIndex(): Promise<void> {
    const keys = await this.read(INDEX_KEY, indexSchema);
    this.indexedKeys = keys && new Set(keys);
    keys?.forEach((key) => this.existingKeys.add(key));
  }

  /** Undefined when the value is absent or unreadable. */
  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
    try {
      const json = await this.storage.getItem(key);
      if (json === null && this.isValueExpected(key))
        throw new Error(`value of "${key}" is missing`);
      const data = json === null ? undefined : parseValue(key, json, schema);
      if (json !== null) this.existingKeys.add(key);
      this.unreadableKeys.delete(key);
      return data;
    } catch (error) {
      logHandledError(error);
      this.unreadableKeys.set(key, error instanceof NewerFormatError ? "newer-format" : "damaged");
      return undefined;
    }
  }

  async write(key: string, data: unknown): Promise<void> {
    if (this.unreadableKeys.has(key)) {
      throw new UnreadableValueError(`refusing to overwrite the unreadable value of "${key}"`);
    }
    const json = serializeValue(data);
    assertWithinSizeLimit(key, json);
    await this.storage.setItem(key, json);
    this.existingKeys.add(key);
    await this.updateIndex();
  }

  /** A failure here loses no data, and the next write or load repeats the update. */
  async updateIndex(): Promise<void> {
    const keys = [...this.existingKeys].filter((key) => key !== INDEX_KEY);
    if (keys.length === (this.indexedKeys?.size ?? 0)) return;
    // A rebuilt index would omit the unreadable keys, which would then count as never written.
    if (!this.indexedKeys && this.unreadableKeys.size > 0) return;
    try {
      await this.storage.setItem(INDEX_KEY, serializeValue(keys));
      this.indexedKeys = new Set(keys);
    } catch (error) {
      logHandledError(error);
    }
  }

  private isValueExpected(key: string): boolean {
    if (this.existingKeys.has(key)) return true;
    // Without an index, a key whose earlier read failed may have a value.
    return !this.indexedKeys && this.unreadableKeys.has(key);
  }
}
