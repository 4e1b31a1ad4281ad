import { writeEntry } from "@/lib/store/entry-writes";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import {
  createSignedInPhone,
  RETRY_SCHEDULE_MS,
  SERVER_ERROR,
  TestPhone,
} from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

it("deletes every remote copy when a bottle is deleted", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle(2);

  await phone.deleteBottle(bottleId);

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("keeps the bottle's other remote copy when one photo is deleted", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const photo = await phone.addBottle(2);
  const otherPhotoIds = phone.getEntry(photo.bottleId).bottle.photoIds.slice(1);

  await phone.deletePhoto(photo);

  expect(server.listPhotoIds(user.userId)).toEqual(otherPhotoIds);
});

it("leaves no remote copy when a bottle is deleted during its upload", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.latencyMs = 1000;
  const { bottleId } = await phone.addBottle();
  // A delete that did not wait for the upload would now arrive first.
  server.latencyMs = 0;

  await phone.deleteBottle(bottleId);
  await advanceClock(1000);

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("deletes the remote copy when the upload's response was lost", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.dropsResponses = true;
  const photo = await phone.addBottle();
  server.dropsResponses = false;
  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);

  await phone.deleteBottle(photo.bottleId);

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("sends no delete when the photo's upload never started", async () => {
  const { phone, server } = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.deletePhoto(await phone.addBottle());

  await phone.setOnline(true);

  expect(server.requests).toEqual([]);
});

it("deletes the remote copy on reconnect when the deletion happened offline", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle();
  await phone.setOnline(false);
  await phone.deleteBottle(bottleId);
  await advanceClock(RETRY_SCHEDULE_MS);

  await phone.setOnline(true);

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("deletes the remote copy at sign-in when the deletion happened signed out", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle();
  await phone.signOut();
  await phone.deleteBottle(bottleId);
  await phone.restart();

  await phone.signIn(user);

  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("keeps a delete queued and counts it as failed when its retries are exhausted", async () => {
  const { phone, server } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle();
  server.refusal = SERVER_ERROR;
  await phone.deleteBottle(bottleId);

  await advanceClock(RETRY_SCHEDULE_MS);
  await phone.restart();

  expect(phone.getSummary()).toMatchObject({ failedDeleteCount: 1, failedUploadCount: 0 });
});

it("completes an exhausted delete on Retry", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle();
  server.refusal = SERVER_ERROR;
  await phone.deleteBottle(bottleId);
  await advanceClock(RETRY_SCHEDULE_MS);
  server.refusal = undefined;

  await phone.retryFailedJobs();

  expect(server.listPhotoIds(user.userId)).toEqual([]);
  expect(phone.getSummary().failedDeleteCount).toBe(0);
});

it("uploads a photo again when its record returns during its remote delete", async () => {
  const { phone, server, user, photoFiles } = await createSignedInPhone();
  const photo = await phone.addBottle();
  const entry = phone.getEntry(photo.bottleId);
  const bytes = photoFiles.readBytes(photo.localUri);
  server.latencyMs = 1000;
  await phone.deleteBottle(photo.bottleId);

  await photoFiles.writeFile(photo.localUri, bytes);
  await writeEntry(phone.app.collection, photo.bottleId, () => entry);
  await advanceClock(2000);

  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
});

it("keeps a remote photo that this phone does not know", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const photo = await phone.addBottle();
  const otherPhone = await TestPhone.launch(server);

  await otherPhone.signIn(user);
  await otherPhone.deletePhoto(await otherPhone.addBottle());
  await otherPhone.restart();
  await advanceClock(RETRY_SCHEDULE_MS);

  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
});
