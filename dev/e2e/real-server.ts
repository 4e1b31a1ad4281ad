import { randomUUID } from "node:crypto";
import type { Credentials } from "@/lib/api/api-client";
import type { ServerConnection } from "@/lib/services";

export const SERVER_PORT = "8092";
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;

/** The server that playwright.config.ts starts. */
export const realServer: ServerConnection = {
  baseUrl: SERVER_URL,
  fetch: (request) => fetch(request),
};

/** Unique, because all tests share one database. */
export function createCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: "a long enough password" };
}
