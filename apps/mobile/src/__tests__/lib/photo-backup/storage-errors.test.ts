import { SETTINGS_KEY } from "@/lib/store/collection";
import { getShardKey } from "@/lib/store/shard";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import { createSignedInPhone, RETRY_SCHEDULE_MS } from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

/** A signed-in phone that has one photo to upload, and cannot write that photo's shard. */
async function createPhoneWithFailingShard() {
  const { phone, server, user } = await createSignedInPhone();
  await phone.signOut();
  const photo = await phone.addBottle();
  phone.app.storage.failingWriteKeys.add(getShardKey(photo.bottleId));
  await phone.signIn(user);
  return { phone, server, user, photo };
}

it("sends no upload when the uploading state cannot be stored", async () => {
  const { server, user } = await createPhoneWithFailingShard();

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it.each([true, false])(
  "repeats a failing write only on the retry schedule when isOnline is %s",
  async (isOnline) => {
    const { phone } = await createPhoneWithFailingShard();
    await phone.setOnline(isOnline);
    const setItem = jest.spyOn(phone.app.storage, "setItem");

    await advanceClock(RETRY_SCHEDULE_MS);

    // Online, each of the three retries writes the attempt and then its failure.
    expect(setItem).toHaveBeenCalledTimes(isOnline ? 6 : 3);
  },
);

it("uploads the photo when its shard becomes writable", async () => {
  const { phone, photo } = await createPhoneWithFailingShard();
  phone.app.storage.failingWriteKeys.clear();

  await advanceClock(30_000);

  expect(phone.getUploadState(photo)).toBe("synced");
});

it("uploads the photos of other shards while one shard cannot be written", async () => {
  const { phone } = await createPhoneWithFailingShard();

  expect(phone.getUploadState(await phone.addBottle())).toBe("synced");
});

it("retries the photos of other shards while one shard cannot be written", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { status: 403, code: "quota_exceeded" };
  const { bottleId } = await phone.addBottle();
  const otherPhoto = await phone.addBottle();
  server.refusal = undefined;
  phone.app.storage.failingWriteKeys.add(getShardKey(bottleId));

  await phone.retryFailedJobs();

  expect(phone.getUploadState(otherPhoto)).toBe("synced");
});

it("uploads the next photo when a file cannot be opened", async () => {
  const { phone, photoFiles } = await createSignedInPhone();
  jest.spyOn(photoFiles, "openFile").mockRejectedValueOnce(new Error("simulated read failure"));

  await phone.addBottle(2);

  expect(phone.getSummary().syncedCount).toBe(1);
});

it("keeps uploading when lastUploadError cannot be stored", async () => {
  const { phone, server } = await createSignedInPhone();
  phone.app.storage.failingWriteKeys.add(SETTINGS_KEY);
  server.refusal = { status: 413, code: "payload_too_large" };
  await phone.addBottle();
  server.refusal = undefined;

  expect(phone.getUploadState(await phone.addBottle())).toBe("synced");
});

it("expires the session on a 401 when the storage cannot be written", async () => {
  const { phone, server } = await createSignedInPhone();
  server.latencyMs = 1000;
  await phone.addBottle();
  server.revokeTokens();
  phone.app.storage.failWrites = true;

  await advanceClock(1000);

  expect(phone.getStatus()).toBe("expired");
});
