import {
  deleteRecoveredPhotos,
  downloadDraftPhoto,
  listRecoverableBottles,
} from "@/lib/photo-backup/recovery";
import { addBottle } from "@/lib/store/bottle-actions";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { buildBottleInputFixture } from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import { createSignedInPhone, SERVER_ERROR, TestPhone } from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

/** A new phone, signed in to an account that holds two photos of one bottle. */
async function createReplacementPhone() {
  const { phone: lostPhone, server, user } = await createSignedInPhone();
  const { bottleId } = await lostPhone.addBottle(2);
  const phone = await TestPhone.launch(server);
  await phone.signIn(user);
  const { context } = phone.getSession();
  const remotePhotos = await context.client.listPhotos();
  const drafts = await Promise.all(remotePhotos.map((photo) => downloadDraftPhoto(context, photo)));
  server.requests.length = 0;
  return { phone, server, user, context, bottleId, remotePhotos, drafts };
}

it("downloads a synced photo at launch when its file is missing", async () => {
  const { phone, photoFiles } = await createSignedInPhone();
  const photo = await phone.addBottle();
  const expectedBytes = photoFiles.readBytes(photo.localUri);
  await photoFiles.deleteFile(photo.localUri);

  await phone.restart();

  expect([...photoFiles.readBytes(photo.localUri)]).toEqual([...expectedBytes]);
  expect(phone.getUploadState(photo)).toBe("synced");
});

it("fails with the reason when neither the phone nor the server has the file", async () => {
  const { phone, user, photoFiles } = await createSignedInPhone();
  await phone.signOut();
  const photo = await phone.addBottle();
  await photoFiles.deleteFile(photo.localUri);

  await phone.signIn(user);

  expect(phone.getLastUploadError()).toMatch(/missing from this phone/);
});

it("leaves no file when a bottle is deleted during its download", async () => {
  const { phone, server, photoFiles } = await createSignedInPhone();
  const photo = await phone.addBottle();
  await photoFiles.deleteFile(photo.localUri);
  server.latencyMs = 1000;
  await phone.restart();

  await phone.deleteBottle(photo.bottleId);
  await advanceClock(2000);

  expect(photoFiles.listLocalUris()).toEqual([]);
});

it("lists only the cloud photos of unknown bottles, grouped by bottle", async () => {
  const { phone, context, bottleId, remotePhotos } = await createReplacementPhone();
  await phone.addBottle();

  expect(await listRecoverableBottles(context)).toEqual([{ bottleId, photos: remotePhotos }]);
});

it("omits a photo whose remote delete is still queued", async () => {
  const { phone, server } = await createSignedInPhone();
  const { bottleId } = await phone.addBottle();
  server.refusal = SERVER_ERROR;
  await phone.deleteBottle(bottleId);
  server.refusal = undefined;

  expect(await listRecoverableBottles(phone.getSession().context)).toEqual([]);
});

it("uploads no second copy when a recovered bottle is saved", async () => {
  const { phone, server, context, bottleId, drafts } = await createReplacementPhone();

  await addBottle(
    context.collection,
    { input: buildBottleInputFixture(), photos: drafts },
    "manual",
    bottleId,
  );
  await advanceClock();

  expect(phone.getSummary().syncedCount).toBe(2);
  expect(server.requests).toEqual([]);
});

it("deletes the remote copy of a recovered photo that the user removed from the form", async () => {
  const { server, user, context, bottleId, drafts } = await createReplacementPhone();

  await deleteRecoveredPhotos(context.collection, bottleId, drafts.slice(1));
  await advanceClock();

  expect(server.listPhotoIds(user.userId)).toEqual([drafts[0]?.id]);
});
