import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { buildErrorResponse } from "./support/api-client.js";
import { CLEAN_JPEG } from "./support/jpeg-fixtures.js";
import { setUpTestServers } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();
const photoId = randomUUID();
const photoPath = `/photos/${photoId}`;

async function startWithOnePhoto(environment?: NodeJS.ProcessEnv) {
  const server = await startTestServer(environment);
  const owner = await server.api.createUser();
  const otherUser = await server.api.createUser("grace@example.com");
  await owner.uploadPhoto({ photoId }).expect(201, { remoteId: photoId });
  return { server, owner, otherUser };
}

describe("listing", () => {
  test("describes an uploaded photo", async () => {
    const user = await (await startTestServer()).api.createUser();
    const bottleId = randomUUID();
    await user.uploadPhoto({ photoId, bottleId });
    expect((await user.sendRequest("get", "/photos")).body).toEqual({
      photos: [
        {
          remoteId: photoId,
          photoId,
          bottleId,
          width: 320,
          height: 240,
          createdAt: expect.any(String),
        },
      ],
      nextCursor: null,
    });
  });

  test("returns each photo once across pages when the cursor's photo has been deleted", async () => {
    const user = await (await startTestServer()).api.createUser();
    const photoIds = Array.from({ length: 4 }, () => randomUUID());
    await Promise.all(photoIds.map((id) => user.uploadPhoto({ photoId: id })));
    const firstPage = (await user.sendRequest("get", "/photos?limit=2")).body;
    await user.sendRequest("delete", `/photos/${firstPage.nextCursor}`).expect(204);
    const lastPage = (
      await user.sendRequest("get", `/photos?limit=2&cursor=${firstPage.nextCursor}`)
    ).body;
    expect([...firstPage.photos, ...lastPage.photos]).toMatchObject(
      photoIds.sort().map((id) => ({ photoId: id })),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe("deletion", () => {
  test("removes the photo and its file", async () => {
    const { server, owner } = await startWithOnePhoto();
    await owner.sendRequest("delete", photoPath).expect(204);
    await server.deleteDueObjects();
    await owner.sendRequest("get", photoPath).expect(404);
    expect(await server.countFiles()).toBe(0);
  });

  test("keeps the new file when a photo is uploaded again before its old file is deleted", async () => {
    const { server, owner } = await startWithOnePhoto();
    await owner.sendRequest("delete", photoPath).expect(204);
    await owner.uploadPhoto({ photoId }).expect(201);
    await server.deleteDueObjects();
    await owner.sendRequest("get", photoPath).expect(200);
  });
});

describe("another user", () => {
  test("cannot list the photo", async () => {
    const { otherUser } = await startWithOnePhoto();
    expect(await otherUser.listPhotoIds()).toEqual([]);
  });

  test("cannot read the photo", async () => {
    const { otherUser } = await startWithOnePhoto();
    expect(await otherUser.sendRequest("get", photoPath)).toMatchObject(
      buildErrorResponse(404, "not_found"),
    );
  });

  test("cannot delete the photo", async () => {
    const { server, owner, otherUser } = await startWithOnePhoto();
    await otherUser.sendRequest("delete", photoPath).expect(204);
    await server.deleteDueObjects();
    await owner.sendRequest("get", photoPath).expect(200);
  });

  test("cannot overwrite the photo by uploading the same photoId", async () => {
    const { owner, otherUser } = await startWithOnePhoto();
    await otherUser
      .uploadPhoto({ photoId, file: Buffer.concat([CLEAN_JPEG, Buffer.alloc(1)]) })
      .expect(201);
    await owner.sendRequest("get", photoPath).expect(200, CLEAN_JPEG);
  });
});

describe("a quota of two photos", () => {
  const environment = { ACCOUNT_QUOTA_GB: String((CLEAN_JPEG.length * 2.5) / 1e9) };

  test("admits one of several concurrent uploads when one photo is stored", async () => {
    const { owner } = await startWithOnePhoto(environment);
    const responses = await Promise.all(Array.from({ length: 4 }, () => owner.uploadPhoto()));
    expect(responses.map((response) => response.status).sort()).toEqual([201, 403, 403, 403]);
  });

  test("keeps no file of an upload that exceeds it", async () => {
    const { server, owner } = await startWithOnePhoto(environment);
    await owner.uploadPhoto().expect(201);
    expect(await owner.uploadPhoto()).toMatchObject(buildErrorResponse(403, "quota_exceeded"));
    await server.deleteDueObjects();
    expect(await server.countFiles()).toBe(2);
  });

  test("acknowledges a repeated upload when it is full", async () => {
    const { owner } = await startWithOnePhoto(environment);
    await owner.uploadPhoto().expect(201);
    await owner.uploadPhoto({ photoId }).expect(200, { remoteId: photoId });
  });

  test("releases a photo's bytes once when it is deleted twice", async () => {
    const { owner } = await startWithOnePhoto(environment);
    await owner.uploadPhoto().expect(201);
    await owner.sendRequest("delete", photoPath).expect(204);
    await owner.sendRequest("delete", photoPath).expect(204);
    await owner.uploadPhoto().expect(201);
    await owner.uploadPhoto().expect(403);
  });
});
