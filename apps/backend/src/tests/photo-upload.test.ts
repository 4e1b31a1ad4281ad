import { randomUUID } from "node:crypto";
import { once } from "node:events";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { buildErrorResponse, buildMultipartBody } from "./support/api-client.js";
import { CLEAN_JPEG, createImage } from "./support/jpeg-fixtures.js";
import { pauseUploads, setUpTestServers, startStorageOutage } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();

describe("stored content", () => {
  async function uploadAndDownload(file: Buffer): Promise<Buffer> {
    const user = await (await startTestServer()).api.createUser();
    const { body } = await user.uploadPhoto({ file }).expect(201);
    const response = await user
      .sendRequest("get", `/photos/${body.remoteId}`)
      .expect("Content-Type", "image/jpeg");
    return response.body;
  }

  const createExifJpeg = () =>
    createImage()
      .withExif({ IFD0: { Artist: "private-value" } })
      .jpeg()
      .toBuffer();
  const createXmpJpeg = () =>
    createImage()
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">private-value</x:xmpmeta>')
      .jpeg()
      .toBuffer();

  test("equals the upload when the JPEG has no metadata", async () => {
    expect(await uploadAndDownload(CLEAN_JPEG)).toEqual(CLEAN_JPEG);
  });

  test.each([
    ["EXIF", createExifJpeg],
    ["XMP", createXmpJpeg],
    [
      "the EXIF of an appended image",
      async () => Buffer.concat([CLEAN_JPEG, await createExifJpeg()]),
    ],
  ])("omits %s", async (_description, createFile) => {
    const file = await createFile();
    expect(file.includes("private-value")).toBe(true);
    expect((await uploadAndDownload(file)).includes("private-value")).toBe(false);
  });

  test("is upright when the upload has an EXIF orientation", async () => {
    const file = await createImage(320, 240).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height, exif } = await sharp(await uploadAndDownload(file)).metadata();
    expect({ width, height, exif }).toEqual({ width: 240, height: 320, exif: undefined });
  });
});

test("stores one file when one photoId is uploaded concurrently", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  const photoId = randomUUID();
  const uploads = pauseUploads(server);
  const responses = Promise.all(Array.from({ length: 4 }, () => user.uploadPhoto({ photoId })));
  await expect.poll(uploads.getPausedCount).toBe(4);
  uploads.resume();
  expect((await responses).map((response) => response.status).sort()).toEqual([200, 200, 200, 201]);
  await server.deleteDueObjects();
  expect(await server.countFiles()).toBe(1);
  await user.sendRequest("get", `/photos/${photoId}`).expect(200, CLEAN_JPEG);
});

test("returns 503 and stores no row during a storage outage", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  startStorageOutage(server);
  expect(await user.uploadPhoto()).toMatchObject(buildErrorResponse(503, "service_unavailable"));
  expect(await user.listPhotoIds()).toEqual([]);
});

test("stores no row when the file is deleted as abandoned before the upload commits", async () => {
  const server = await startTestServer();
  const user = await server.api.createUser();
  const uploads = pauseUploads(server);
  const upload = Promise.resolve(user.uploadPhoto());
  await expect.poll(uploads.getPausedCount).toBe(1);
  await server.database
    .updateTable("object_deletions")
    .set({ due_at: new Date(0) })
    .execute();
  await server.deleteDueObjects();
  uploads.resume();
  expect((await upload).status).toBe(503);
  expect(await user.listPhotoIds()).toEqual([]);
  expect(await server.countFiles()).toBe(0);
});

describe("a client that disconnects", () => {
  test("stores nothing when half of the body was sent", async () => {
    const server = await startTestServer();
    const user = await server.api.createUser();
    const request = user.openUpload();
    const body = buildMultipartBody();
    request.setHeader("Expect", "100-continue").write(body.subarray(0, body.length / 2));
    await once(request, "continue");
    await once(request.destroy(), "error");
    await expect.poll(() => server.logLines.join()).toContain("request aborted");
    expect(await user.listPhotoIds()).toEqual([]);
    expect(await server.countFiles()).toBe(0);
  });

  test("stores nothing when the file was written but not committed", async () => {
    const server = await startTestServer();
    const user = await server.api.createUser();
    const uploads = pauseUploads(server);
    const request = user.openUpload().end(buildMultipartBody());
    await expect.poll(uploads.getPausedCount).toBe(1);
    await once(request.destroy(), "error");
    await expect.poll(() => server.logLines.join()).toContain("request aborted");
    uploads.resume();
    await expect.poll(() => server.deleteDueObjects().then(server.countFiles)).toBe(0);
    expect(await user.listPhotoIds()).toEqual([]);
  });
});
