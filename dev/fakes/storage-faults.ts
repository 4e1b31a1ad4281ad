import { z } from "zod";
import type { KeyValueStorage } from "@/lib/services";
import { INDEX_KEY } from "@/lib/store/guarded-storage";
import { SHARD_KEYS } from "@/lib/store/shard";
import { parseValue } from "@/lib/store/versioned-value";

export function withFailingWrites(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    async setItem(key) {
      throw new Error(`write of "${key}" rejected because failWrites is true`);
    },
  };
}

export function withStalledWrites(storage: KeyValueStorage): KeyValueStorage {
  return { getItem: (key) => storage.getItem(key), setItem: () => new Promise(() => undefined) };
}

async function findFirstShardKey(storage: KeyValueStorage): Promise<string | undefined> {
  const json = await storage.getItem(INDEX_KEY);
  const keys = json === null ? [] : parseValue(INDEX_KEY, json, z.array(z.string()));
  return keys.find((key) => SHARD_KEYS.includes(key));
}

/** The shard that was written first reads back truncated. In a seed, it holds the first bottle. */
export async function withCorruptShard(storage: KeyValueStorage): Promise<KeyValueStorage> {
  const corruptKey = await findFirstShardKey(storage);
  return {
    async getItem(key) {
      const json = await storage.getItem(key);
      return json !== null && key === corruptKey ? json.slice(0, json.length / 2) : json;
    },
    setItem: (key, value) => storage.setItem(key, value),
  };
}
