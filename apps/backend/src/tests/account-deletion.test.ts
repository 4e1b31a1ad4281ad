import { sql } from "kysely";
import { expect, test } from "vitest";
import { buildErrorResponse } from "./support/api-client.js";
import {
  pauseUploads,
  setUpTestServers,
  startStorageOutage,
  type TestServer,
} from "./support/test-server.js";

const { startTestServer } = setUpTestServers();

async function expectNoRowOrFile(server: TestServer): Promise<void> {
  for (const table of ["users", "sessions", "photos", "object_deletions"] as const)
    expect(await server.countRows(table), table).toBe(0);
  expect(await server.countFiles()).toBe(0);
}

test("leaves no row or file once the background maintenance has run", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  await user.uploadPhoto().expect(201);
  await user.uploadPhoto().expect(201);
  await user.sendRequest("delete", "/account").expect(204);
  await expect.poll(() => server.countRows("object_deletions")).toBe(0);
  await expectNoRowOrFile(server);
});

test("keeps the photos of another user", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  const otherUser = await server.api.createUser("grace@example.com");
  const { body } = await otherUser.uploadPhoto();
  await user.sendRequest("delete", "/account").expect(204);
  await server.deleteDueObjects();
  await otherUser.sendRequest("get", `/photos/${body.remoteId}`).expect(200);
});

test("leaves no row or file when an upload is in progress", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  const uploads = pauseUploads(server);
  const upload = Promise.resolve(user.uploadPhoto());
  await expect.poll(uploads.getPausedCount).toBe(1);
  await user.sendRequest("delete", "/account").expect(204);
  uploads.resume();
  expect(await upload).toMatchObject(buildErrorResponse(401, "unauthenticated"));
  await server.deleteDueObjects();
  await expectNoRowOrFile(server);
});

test("leaves no row or file after a storage outage ends", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  await user.uploadPhoto().expect(201);
  const endOutage = startStorageOutage(server);
  await user.sendRequest("delete", "/account").expect(204);
  await server.deleteDueObjects();
  expect(await server.countFiles()).toBe(1);

  endOutage();
  await server.database
    .updateTable("object_deletions")
    .set({ due_at: sql`now()` })
    .execute();
  await server.deleteDueObjects();
  await expectNoRowOrFile(server);
});
