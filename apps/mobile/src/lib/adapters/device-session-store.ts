import * as SecureStore from "expo-secure-store";
import { z } from "zod";
import type { SessionStore } from "../services";

const SESSION_KEY = "session";
const sessionSchema = z.object({ userId: z.string(), token: z.string() });

export const deviceSessionStore: SessionStore = {
  async read() {
    const json = await SecureStore.getItemAsync(SESSION_KEY);
    return json === null ? undefined : sessionSchema.parse(JSON.parse(json));
  },
  write: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
