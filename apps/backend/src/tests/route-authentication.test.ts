import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { ROUTES } from "../routes/route-table.js";
import { buildErrorResponse } from "./support/api-client.js";
import { setUpTestServers } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();

test("only registration, login and the health check are public", () => {
  const publicPaths = ROUTES.filter((route) => route.isPublic).map((route) => route.path);
  expect(publicPaths).toEqual(["/auth/register", "/auth/login", "/health"]);
});

describe.each(ROUTES.filter((route) => !route.isPublic))("$method $path", ({ method, path }) => {
  test.each([
    ["a missing", undefined],
    ["an unknown", "unknown-token"],
  ])("refuses %s token", async (_description, token) => {
    const { api } = await startTestServer();
    await api.createUser();
    const response = await api
      .withToken(token)
      .sendRequest(method, path.replace(/\{\w+\}/g, randomUUID()));
    expect(response).toMatchObject(buildErrorResponse(401, "unauthenticated"));
    expect(response.get("WWW-Authenticate")).toBe("Bearer");
  });
});
