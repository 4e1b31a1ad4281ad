import { createHash } from "node:crypto";
import bcrypt from "bcryptjs";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { PasswordHasher } from "../auth/password-hasher.js";
import { deleteExpiredSessions } from "../auth/sessions.js";
import { buildErrorResponse, EMAIL, PASSWORD } from "./support/api-client.js";
import { setUpTestServers, type TestServer } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();

describe("registration", () => {
  test("refuses an email that differs from an existing one only in case and padding", async () => {
    const { api } = await startTestServer();
    await api.createUser();
    const response = await api.register({ email: ` ${EMAIL.toUpperCase()} ` });
    expect(response).toMatchObject(buildErrorResponse(409, "email_taken"));
  });

  test("creates one account when an email is registered concurrently", async () => {
    const { api } = await startTestServer();
    const responses = await Promise.all([api.register(), api.register(), api.register()]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  test("refuses a new account when registration is closed", async () => {
    const { api } = await startTestServer({ REGISTRATION_OPEN: "false" });
    expect(await api.register()).toMatchObject(buildErrorResponse(403, "registration_closed"));
  });

  test("signs in an existing user when registration is closed", async () => {
    await (await startTestServer()).api.createUser();
    const { api } = await startTestServer({ REGISTRATION_OPEN: "false" });
    await api.logIn().expect(200);
  });
});

describe("passwords", () => {
  test.each([
    ["12 characters", "a".repeat(12)],
    ["72 bytes", "é".repeat(36)],
  ])("accepts a password of %s", async (_description, password) => {
    const { api } = await startTestServer();
    await api.register({ password }).expect(201);
    await api.logIn({ password }).expect(200);
  });

  test.each([
    ["11 characters", "a".repeat(11)],
    ["6 characters in 12 UTF-16 code units", "🍷".repeat(6)],
    ["37 characters in 74 bytes", "é".repeat(37)],
    ["NUL characters", "a\0".repeat(6) + "a"],
  ])("refuses a password with %s", async (_description, password) => {
    const { api } = await startTestServer();
    expect(await api.register({ password })).toMatchObject(
      buildErrorResponse(400, "invalid_request"),
    );
  });

  test("matches the composed and decomposed forms of an accented letter", async () => {
    const { api } = await startTestServer();
    await api.register({ password: "château margaux".normalize("NFC") }).expect(201);
    await api.logIn({ password: "château margaux".normalize("NFD") }).expect(200);
  });

  test("refuses a login whose password matches only in its first 72 bytes", async () => {
    const { api } = await startTestServer();
    await api.register({ password: "a".repeat(72) }).expect(201);
    await api.logIn({ password: "a".repeat(73) }).expect(401);
  });

  test("gives the same response to a wrong password and an unknown email", async () => {
    const { api } = await startTestServer();
    await api.createUser();
    const { body } = await api.logIn({ password: "incorrect password" }).expect(401);
    await api.logIn({ email: "unknown@example.com" }).expect(401, body);
  });

  test("stores a bcrypt hash of cost 12 by default", async () => {
    const passwordHasher = new PasswordHasher(1);
    onTestFinished(() => passwordHasher.close());
    const { api, database } = await startTestServer({}, passwordHasher);
    await api.createUser();
    const user = await database.selectFrom("users").selectAll().executeTakeFirstOrThrow();
    expect(bcrypt.getRounds(user.password_hash)).toBe(12);
  });

  test("returns 503 with Retry-After when the hash queue is full", async () => {
    // At this cost no task finishes before the hasher is closed.
    const passwordHasher = new PasswordHasher(1, 20);
    const { api } = await startTestServer({}, passwordHasher);
    const tasks = Promise.allSettled(
      Array.from({ length: 100 }, () => passwordHasher.hashPassword(PASSWORD)),
    );
    onTestFinished(async () => {
      await passwordHasher.close();
      await tasks;
    });
    // The worker frees one queue slot when it starts, so one of these requests may be queued.
    const response = await Promise.race([api.logIn(), api.logIn()]);
    expect(response).toMatchObject(buildErrorResponse(503, "service_unavailable"));
    expect(response.get("Retry-After")).toBe("10");
  });
});

describe("sessions", () => {
  async function advanceIdleDays({ database }: TestServer, dayCount: number): Promise<void> {
    await database
      .updateTable("sessions")
      .set({ last_used_at: sql`last_used_at - make_interval(days => ${dayCount})` })
      .execute();
  }

  test("stores a token as its SHA-256 hash", async () => {
    const { api, database } = await startTestServer();
    const { body } = await api.register();
    const session = await database.selectFrom("sessions").selectAll().executeTakeFirstOrThrow();
    expect(session.token_hash).toEqual(createHash("sha256").update(body.token).digest());
  });

  test("revokes only the token that logs out", async () => {
    const { api } = await startTestServer();
    const firstDevice = await api.createUser();
    const secondDevice = api.withToken((await api.logIn()).body.token);
    await firstDevice.sendRequest("post", "/auth/logout").expect(204);
    await firstDevice.sendRequest("get", "/photos").expect(401);
    await secondDevice.sendRequest("get", "/photos").expect(200);
  });

  test("refuses a token that has not been used for over a year", async () => {
    const server = await startTestServer();
    const user = await server.api.createUser();
    await advanceIdleDays(server, 367);
    await user.sendRequest("get", "/photos").expect(401);
  });

  test("extends a token's expiry when it is used", async () => {
    const server = await startTestServer();
    const user = await server.api.createUser();
    await advanceIdleDays(server, 364);
    await user.sendRequest("get", "/photos").expect(200);
    await advanceIdleDays(server, 364);
    await user.sendRequest("get", "/photos").expect(200);
  });

  test("deletes only the expired sessions during maintenance", async () => {
    const server = await startTestServer();
    await server.api.createUser();
    await advanceIdleDays(server, 367);
    const activeUser = await server.api.createUser("grace@example.com");
    await deleteExpiredSessions(server.database);
    expect(await server.countRows("sessions")).toBe(1);
    await activeUser.sendRequest("get", "/photos").expect(200);
  });
});
