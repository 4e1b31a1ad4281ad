import { ResponseError } from "@/lib/api/api-error";
import { FakeServer } from "../../../../../../dev/fakes/fake-server";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import {
  createSignedInPhone,
  createTestUser,
  RETRY_SCHEDULE_MS,
  SERVER_ERROR,
  TestPhone,
} from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

it("sends no request when the user has never signed in", async () => {
  const server = new FakeServer();
  const phone = await TestPhone.launch(server);

  await phone.deletePhoto(await phone.addBottle(2));
  await phone.setOnline(true);
  await phone.restart();
  await advanceClock(RETRY_SCHEDULE_MS);

  expect(server.requests).toEqual([]);
});

it("sends no retry after signing out", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = SERVER_ERROR;
  await phone.addBottle();
  await phone.signOut();
  server.requests.length = 0;

  await phone.setOnline(true);
  await advanceClock(RETRY_SCHEDULE_MS);

  expect(server.requests).toEqual([]);
});

it("sends no upload when the user signs out while its file is being opened", async () => {
  const { phone, server, photoFiles } = await createSignedInPhone();
  jest.spyOn(photoFiles, "openFile").mockImplementation(async () => {
    await phone.app.account.signOut();
    return new Blob([]);
  });

  await phone.addBottle();

  expect(server.requests).toEqual([{ method: "POST", path: "/auth/logout" }]);
});

it("clears the token and lastUploadError when signing out offline", async () => {
  const { phone, sessionStore } = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.addBottle();
  await advanceClock(RETRY_SCHEDULE_MS);

  await phone.signOut();

  expect(sessionStore.session).toBeUndefined();
  expect(phone.getLastUploadError()).toBeUndefined();
});

it("starts signed out when only the token survived a reinstall", async () => {
  const { phone } = await createSignedInPhone();
  phone.app.storage.values.clear();

  await phone.restart();

  expect(phone.getStatus()).toBe("signed-out");
});

it("asks for a sign-in when the stored token is gone", async () => {
  const { phone, sessionStore } = await createSignedInPhone();
  await sessionStore.clear();

  await phone.restart();

  expect(phone.getStatus()).toBe("expired");
});

it("starts no queue when it is closed while reading the token", async () => {
  const { phone, server } = await createSignedInPhone();
  const restoration = phone.app.account.restoreSession();

  phone.app.account.close();
  await restoration;
  await phone.addBottle();

  expect(server.requests).toEqual([]);
});

it("uploads the existing photos to another account that signs in", async () => {
  const { phone, server } = await createSignedInPhone();
  const otherUser = createTestUser(server, "ben@example.com");
  const photo = await phone.addBottle();
  await phone.signOut();

  await phone.signIn(otherUser);

  expect(server.listPhotoIds(otherUser.userId)).toEqual([photo.id]);
});

it("deletes the first account's copy only when that account signs in again", async () => {
  const { phone, server, user } = await createSignedInPhone();
  const photo = await phone.addBottle();
  await phone.signOut();
  await phone.signIn(createTestUser(server, "ben@example.com"));

  await phone.deleteBottle(photo.bottleId);
  expect(server.listPhotoIds(user.userId)).toEqual([photo.id]);
  await phone.signOut();
  await phone.signIn(user);
  expect(server.listPhotoIds(user.userId)).toEqual([]);
});

it("shows another account none of the first account's failures", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { status: 403, code: "quota_exceeded" };
  await phone.addBottle();
  server.refusal = undefined;
  await phone.signOut();

  await phone.signIn(createTestUser(server, "ben@example.com"));

  expect(phone.getSummary()).toMatchObject({ syncedCount: 1, failureMessages: [] });
});

it("signs out and keeps the photos on the phone when the account is deleted", async () => {
  const { phone, server, user, photoFiles } = await createSignedInPhone();
  const photo = await phone.addBottle();

  await phone.app.account.deleteAccount();
  await advanceClock();

  expect(server.listPhotoIds(user.userId)).toEqual([]);
  expect(phone.getStatus()).toBe("signed-out");
  expect(phone.getUploadState(photo)).toBe("local");
  expect(photoFiles.listLocalUris()).toEqual([photo.localUri]);
});

it.each([{ isOffline: true }, { dropsResponses: true }, { refusal: SERVER_ERROR }])(
  "rejects the account deletion and stays signed in when the server has %j",
  async (fault) => {
    const { phone, server } = await createSignedInPhone();
    Object.assign(server, fault);

    await expect(phone.app.account.deleteAccount()).rejects.toThrow();

    expect(phone.getStatus()).toBe("signed-in");
  },
);

it("expires the session when the account deletion gets a 401", async () => {
  const { phone, server } = await createSignedInPhone();
  server.revokeTokens();

  await expect(phone.app.account.deleteAccount()).rejects.toThrow(ResponseError);

  expect(phone.getStatus()).toBe("expired");
});

it("keeps another account signed in when an earlier account deletion completes", async () => {
  const { phone, server } = await createSignedInPhone();
  server.latencyMs = 1000;
  const deletion = phone.app.account.deleteAccount();
  await advanceClock();
  server.latencyMs = 0;
  await phone.signIn(createTestUser(server, "ben@example.com"));

  await Promise.all([deletion, advanceClock(1000)]);

  expect(phone.getStatus()).toBe("signed-in");
});
