import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { buildErrorResponse, PASSWORD } from "./support/api-client.js";
import { CLEAN_JPEG } from "./support/jpeg-fixtures.js";
import { startDatabaseProxy } from "./support/tcp-proxy.js";
import { pauseUploads, setUpTestServers, startStorageOutage } from "./support/test-server.js";

const { startTestServer, getDatabaseUrl } = setUpTestServers();

test("two instances serve one account", async () => {
  const [first, second] = [await startTestServer(), await startTestServer()];
  const userOnFirst = await first.api.createUser();
  const userOnSecond = second.api.withToken(userOnFirst.token);
  const { body } = await userOnFirst.uploadPhoto().expect(201);
  await userOnSecond.sendRequest("get", `/photos/${body.remoteId}`).expect(200, CLEAN_JPEG);
  await userOnSecond.sendRequest("post", "/auth/logout").expect(204);
  await userOnFirst.sendRequest("get", "/photos").expect(401);
});

test("the log holds no token or password after successful and failed requests", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  await user
    .sendRequest("post", "/auth/login")
    .type("json")
    .send(`{"password":"${PASSWORD}"`)
    .expect(400);
  await user.sendRequest("get", `/photos?token=${user.token}`).expect(200);
  startStorageOutage(server);
  await user.uploadPhoto().expect(503);
  await server.stop();
  const log = server.logLines.join();
  expect(log).toContain("object store is unreachable");
  expect(log).not.toContain(PASSWORD);
  expect(log).not.toContain(user.token);
});

describe("CORS", () => {
  const allowedOrigin = "https://app.example.com";

  test.each([
    ["allows a configured origin", allowedOrigin, allowedOrigin, allowedOrigin],
    ["does not allow another origin", allowedOrigin, "https://other.example.com", undefined],
    ["allows no origin by default", "", allowedOrigin, undefined],
  ])("%s", async (_description, allowedOrigins, origin, expectedHeader) => {
    const { api } = await startTestServer({ ALLOWED_ORIGINS: allowedOrigins });
    const response = await api.sendRequest("get", "/health").set("Origin", origin);
    expect(response.get("Access-Control-Allow-Origin")).toBe(expectedHeader);
  });

  test("answers a preflight request that has no token", async () => {
    const { api } = await startTestServer({ ALLOWED_ORIGINS: allowedOrigin });
    const response = await fetch(`${api.baseUrl}/photos`, {
      method: "OPTIONS",
      headers: {
        Origin: allowedOrigin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization",
      },
    });
    expect(response.status).toBe(204);
    expect(response.headers.get("Access-Control-Allow-Headers")).toBe("authorization");
  });
});

test("shutdown refuses new connections and finishes the request in progress", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  const uploads = pauseUploads(server);
  const upload = Promise.resolve(user.uploadPhoto());
  await expect.poll(uploads.getPausedCount).toBe(1);
  const shutdown = server.stop();
  await expect(fetch(`${user.baseUrl}/health`)).rejects.toThrow("fetch failed");
  uploads.resume();
  expect((await upload).status).toBe(201);
  await shutdown;
});

describe("a PostgreSQL outage", () => {
  async function startDuringOutage() {
    const proxy = await startDatabaseProxy(getDatabaseUrl());
    const { api } = await startTestServer({ DATABASE_URL: proxy.url });
    const user = await api.createUser();
    proxy.startOutage();
    return { proxy, user };
  }

  test.each(["/health", "/photos"])("makes GET %s return 503", async (path) => {
    const { user } = await startDuringOutage();
    expect(await user.sendRequest("get", path)).toMatchObject(
      buildErrorResponse(503, "service_unavailable"),
    );
  });

  test("makes a login return 503", async () => {
    const { user } = await startDuringOutage();
    await user.logIn().expect(503);
  });

  test("needs no restart or new token after it ends", async () => {
    const { proxy, user } = await startDuringOutage();
    await user.uploadPhoto().expect(503);
    proxy.endOutage();
    await user.uploadPhoto().expect(201);
  });
});

test("an upload can be retried after PostgreSQL terminates its transaction", async () => {
  const { api, database } = await startTestServer();
  const user = await api.createUser();
  const blockingTransaction = await database.startTransaction().execute();
  await blockingTransaction.selectFrom("users").select("id").forUpdate().execute();
  const upload = Promise.resolve(user.uploadPhoto());
  const terminateBlockedBackends = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await terminateBlockedBackends.execute(database)).rows)
    .not.toEqual([]);
  await blockingTransaction.rollback().execute();
  expect((await upload).status).toBe(503);
  await user.uploadPhoto().expect(201);
});
