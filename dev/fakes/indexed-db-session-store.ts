import { createStore, del, get, set } from "idb-keyval";
import type { SignedInUser } from "@/lib/api/api-client";
import type { SessionStore } from "@/lib/services";

const SESSION_KEY = "session";

/** expo-secure-store has no browser implementation. */
export function createIndexedDbSessionStore(databaseName: string): SessionStore {
  const store = createStore(databaseName, "values");
  return {
    read: () => get<SignedInUser>(SESSION_KEY, store),
    write: (session) => set(SESSION_KEY, session, store),
    clear: () => del(SESSION_KEY, store),
  };
}
