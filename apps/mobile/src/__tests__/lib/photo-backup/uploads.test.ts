import { TRANSFER_TIMEOUT_MS } from "@/lib/api/api-client";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import { createSignedInPhone, RETRY_SCHEDULE_MS, SERVER_ERROR } from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

it("uploads a photo that is added while signed in", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const photo = await phone.addBottle();

  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
  expect(phone.listPhotos()).toMatchObject([{ uploadState: "synced", remoteId: photo.id }]);
});

it("marks a photo as uploading while its request is in flight", async () => {
  const { phone, server } = await createSignedInPhone();
  server.latencyMs = 1000;

  expect(phone.getUploadState(await phone.addBottle())).toBe("uploading");
});

it.each([
  { elapsedMs: 0, delayMs: 30_000 },
  { elapsedMs: 30_000, delayMs: 120_000 },
  { elapsedMs: 150_000, delayMs: 600_000 },
])("retries $delayMs ms after the failure at $elapsedMs ms", async ({ elapsedMs, delayMs }) => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = SERVER_ERROR;
  const photo = await phone.addBottle();
  await advanceClock(elapsedMs);
  server.refusal = undefined;

  await advanceClock(delayMs - 1);
  expect(phone.getUploadState(photo)).toBe("local");
  await advanceClock(1);
  expect(phone.getUploadState(photo)).toBe("synced");
});

it("fails with lastUploadError when the third retry fails", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = SERVER_ERROR;
  const photo = await phone.addBottle();

  await advanceClock(RETRY_SCHEDULE_MS);

  expect(phone.getUploadState(photo)).toBe("failed");
  expect(phone.getLastUploadError()).toBe("The server had a problem");
});

it("sends no further request after the third retry", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = SERVER_ERROR;
  await phone.addBottle();

  await advanceClock(RETRY_SCHEDULE_MS * 10);

  expect(server.requests).toHaveLength(4);
});

it("keeps the retry schedule when the app restarts", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = SERVER_ERROR;
  await phone.addBottle();

  await phone.restart();
  expect(server.requests).toHaveLength(1);
  await advanceClock(30_000);
  expect(server.requests).toHaveLength(2);
});

it("counts a failed attempt when an upload times out", async () => {
  const { phone, server } = await createSignedInPhone();
  server.latencyMs = TRANSFER_TIMEOUT_MS * 2;
  await phone.addBottle();

  await advanceClock(TRANSFER_TIMEOUT_MS);

  expect(phone.listPhotos()).toMatchObject([
    { uploadState: "local", retry: { attemptCount: 1, failure: "unreachable" } },
  ]);
});

it.each([
  { status: 403, code: "quota_exceeded", message: "Your backup storage is full" },
  { status: 413, code: "payload_too_large", message: "The server didn't accept a photo" },
] as const)("fails at once with the reason on a $status", async ({ status, code, message }) => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { status, code };

  const photo = await phone.addBottle();

  expect(phone.getUploadState(photo)).toBe("failed");
  expect(phone.getLastUploadError()).toBe(message);
});

it("uploads a failed photo and clears lastUploadError on Retry", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { status: 403, code: "quota_exceeded" };
  const photo = await phone.addBottle();
  server.refusal = undefined;

  await phone.retryFailedJobs();

  expect(phone.getUploadState(photo)).toBe("synced");
  expect(phone.getLastUploadError()).toBeUndefined();
});

it("fails without a request when the phone stays offline", async () => {
  const { phone, server } = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.addBottle();

  await advanceClock(RETRY_SCHEDULE_MS);

  expect(phone.getLastUploadError()).toBe("Can't reach server");
  expect(server.requests).toEqual([]);
});

it("uploads a photo that failed offline when the network returns", async () => {
  const { phone } = await createSignedInPhone();
  await phone.setOnline(false);
  const photo = await phone.addBottle();
  await advanceClock(RETRY_SCHEDULE_MS);

  await phone.setOnline(true);

  expect(phone.getUploadState(photo)).toBe("synced");
});

it("leaves a rejected photo failed when the network returns", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { status: 413, code: "payload_too_large" };
  await phone.addBottle();

  await phone.setOnline(true);

  expect(server.requests).toHaveLength(1);
});

it("uploads when the network state cannot be read", async () => {
  const { phone, network } = await createSignedInPhone();
  jest.spyOn(network, "isOnline").mockRejectedValue(new Error("simulated network state failure"));

  expect(phone.getUploadState(await phone.addBottle())).toBe("synced");
});

it("resumes an upload when the app restarts during it", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.latencyMs = TRANSFER_TIMEOUT_MS * 2;
  const photo = await phone.addBottle();
  server.latencyMs = 0;

  await phone.restart();

  expect(phone.getUploadState(photo)).toBe("synced");
  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
});

it("syncs one copy when the first response is lost", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.dropsResponses = true;
  const photo = await phone.addBottle();
  server.dropsResponses = false;

  await advanceClock(30_000);

  expect(phone.getUploadState(photo)).toBe("synced");
  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
});
