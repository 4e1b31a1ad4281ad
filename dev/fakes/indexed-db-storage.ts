import { createStore, get, set } from "idb-keyval";
import type { KeyValueStorage } from "@/lib/services";

/** In a browser AsyncStorage is localStorage, whose 5 MB cannot hold the large seed. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
  };
}
