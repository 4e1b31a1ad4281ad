import { describe, expect, test } from "vitest";
import { buildErrorResponse, type ApiClient } from "./support/api-client.js";
import { setUpTestServers } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();
const BEHIND_PROXY = { TRUSTED_PROXY_COUNT: "1" };

/** The addresses in this file are reserved for documentation and appear only in X-Forwarded-For. */
async function failLogins(api: ApiClient, attemptCount: number, address = "192.0.2.1") {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () =>
      api.logIn({ password: "incorrect password" }).set("X-Forwarded-For", address),
    ),
  );
  return responses.map((response) => response.status);
}

describe("logins to one account", () => {
  test("admit 10 of 15 concurrent attempts across two instances", async () => {
    const [first, second] = [await startTestServer(), await startTestServer()];
    const statuses = (
      await Promise.all([failLogins(first.api, 8), failLogins(second.api, 7)])
    ).flat();
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(5).fill(429)]);
  });

  test("get 429 with Retry-After for the correct password after 10 failures", async () => {
    const { api } = await startTestServer();
    await api.createUser();
    await failLogins(api, 10);
    const response = await api.logIn().expect("Retry-After", /^[1-9]\d{0,2}$/);
    expect(response).toMatchObject(buildErrorResponse(429, "rate_limited"));
  });

  test("succeed from one address while another is limited", async () => {
    const { api } = await startTestServer(BEHIND_PROXY);
    await api.createUser();
    await failLogins(api, 11);
    await api.logIn().set("X-Forwarded-For", "192.0.2.2").expect(200);
  });

  test("reset the failure count after a success", async () => {
    const { api } = await startTestServer();
    await api.createUser();
    await failLogins(api, 9);
    await api.logIn().expect(200);
    expect(await failLogins(api, 2)).toEqual([401, 401]);
  });

  test("get 429 from a new address after 100 failures across addresses", async () => {
    const { api } = await startTestServer(BEHIND_PROXY);
    for (let index = 1; index <= 10; index++) await failLogins(api, 10, `192.0.2.${index}`);
    expect(await failLogins(api, 1, "192.0.2.11")).toEqual([429]);
  });
});

describe("a limit of one sign-in per address", () => {
  test.each([
    ["ignores X-Forwarded-For without a trusted proxy", "0", "192.0.2.1", "192.0.2.2", 429],
    ["separates the clients of a trusted proxy", "1", "192.0.2.1", "192.0.2.2", 200],
    ["ignores an address that the client prepends", "1", "192.0.2.1", "192.0.2.2, 192.0.2.1", 429],
    ["counts an IPv6 /64 as one address", "1", "2001:db8::1", "2001:db8::2", 429],
    ["separates IPv6 /64 networks", "1", "2001:db8:0:1::1", "2001:db8:0:2::1", 200],
    ["counts an IPv4-mapped address as IPv4", "1", "192.0.2.1", "::ffff:192.0.2.1", 429],
  ])("%s", async (_description, proxyCount, firstAddress, secondAddress, expectedStatus) => {
    const { api } = await startTestServer({
      SIGN_INS_PER_ADDRESS: "1",
      TRUSTED_PROXY_COUNT: proxyCount,
    });
    await api.register().set("X-Forwarded-For", firstAddress).expect(201);
    await api.logIn().set("X-Forwarded-For", secondAddress).expect(expectedStatus);
  });
});

test("uploads over the limit get 429 with Retry-After only for that account", async () => {
  const { api } = await startTestServer({ UPLOADS_PER_MINUTE: "1" });
  const user = await api.createUser();
  const otherUser = await api.createUser("grace@example.com");
  await user.uploadPhoto().expect(201);
  await user
    .uploadPhoto()
    .expect(429)
    .expect("Retry-After", /^[1-9]\d?$/);
  await otherUser.uploadPhoto().expect(201);
});
