/** Runs each test against the fake and the real server, through the app's client and without a browser. */
import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import sharp from "sharp";
import { ApiClient } from "@/lib/api/api-client";
import { FakeServer } from "../fakes/fake-server";
import { createCredentials, realServer } from "./real-server";

const BOTTLE_ID = randomUUID();
const PHOTO_ID = randomUUID();
const UNAUTHENTICATED = { status: 401, code: "unauthenticated" };
const INVALID_CREDENTIALS = { status: 401, code: "invalid_credentials" };
const INVALID_REQUEST = { status: 400, code: "invalid_request" };
const NOT_FOUND = { status: 404, code: "not_found" };

async function createJpeg(background = "#72192F"): Promise<Blob> {
  const image = sharp({ create: { width: 1200, height: 1600, channels: 3, background } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: "image/jpeg" });
}

for (const [serverName, server] of Object.entries({ fake: new FakeServer(), real: realServer })) {
  const signedOutClient = new ApiClient(server);

  async function createAccount() {
    const credentials = createCredentials();
    const { token, userId } = await signedOutClient.register(credentials);
    return { credentials, userId, client: new ApiClient(server, token) };
  }

  async function createAccountWithPhoto() {
    const account = await createAccount();
    const file = await createJpeg();
    const remoteId = await account.client.uploadPhoto(BOTTLE_ID, PHOTO_ID, file);
    return { ...account, remoteId, bytes: new Uint8Array(await file.arrayBuffer()) };
  }

  test.describe(`${serverName} server: accounts`, () => {
    test("signs in to the registered account, whatever the email's case", async () => {
      const { credentials, userId } = await createAccount();
      const email = credentials.email.toUpperCase();
      expect(await signedOutClient.logIn({ ...credentials, email })).toMatchObject({ userId });
    });

    test("refuses to register an email twice", async () => {
      const { credentials } = await createAccount();
      await expect(signedOutClient.register(credentials)).rejects.toMatchObject({
        status: 409,
        code: "email_taken",
      });
    });

    for (const [description, fields] of Object.entries({
      "a malformed email": { email: "collector" },
      "a password of 11 characters": { password: "a".repeat(11) },
      "a password of 74 bytes": { password: "é".repeat(37) },
    })) {
      test(`refuses to register ${description}`, async () => {
        await expect(
          signedOutClient.register({ ...createCredentials(), ...fields }),
        ).rejects.toMatchObject(INVALID_REQUEST);
      });
    }

    test("refuses a wrong password", async () => {
      const { credentials } = await createAccount();
      await expect(
        signedOutClient.logIn({ ...credentials, password: "wrong" }),
      ).rejects.toMatchObject(INVALID_CREDENTIALS);
    });

    test("refuses an unknown email like a wrong password", async () => {
      await expect(signedOutClient.logIn(createCredentials())).rejects.toMatchObject(
        INVALID_CREDENTIALS,
      );
    });

    test("refuses a request without a token", async () => {
      await expect(signedOutClient.listPhotos()).rejects.toMatchObject(UNAUTHENTICATED);
    });

    test("revokes the token on sign-out", async () => {
      const { client } = await createAccount();
      await client.logOut();
      await expect(client.listPhotos()).rejects.toMatchObject(UNAUTHENTICATED);
    });

    test("keeps the account's other tokens on sign-out", async () => {
      const { client, credentials } = await createAccount();
      const { token } = await signedOutClient.logIn(credentials);
      await client.logOut();
      expect(await new ApiClient(server, token).listPhotos()).toEqual([]);
    });

    test("revokes every token of a deleted account", async () => {
      const { client, credentials } = await createAccount();
      const { token } = await signedOutClient.logIn(credentials);
      await client.deleteAccount();
      await expect(new ApiClient(server, token).listPhotos()).rejects.toMatchObject(
        UNAUTHENTICATED,
      );
    });

    test("has no photos when a deleted account's email registers again", async () => {
      const { client, credentials } = await createAccountWithPhoto();
      await client.deleteAccount();
      const { token } = await signedOutClient.register(credentials);
      expect(await new ApiClient(server, token).listPhotos()).toEqual([]);
    });
  });

  test.describe(`${serverName} server: photos`, () => {
    test("lists an uploaded photo, whose remoteId is its photoId", async () => {
      const { client, remoteId } = await createAccountWithPhoto();
      expect(remoteId).toBe(PHOTO_ID);
      expect(await client.listPhotos()).toEqual([
        {
          remoteId,
          photoId: PHOTO_ID,
          bottleId: BOTTLE_ID,
          width: 1200,
          height: 1600,
          createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
        },
      ]);
    });

    test("downloads the uploaded bytes", async () => {
      const { client, remoteId, bytes } = await createAccountWithPhoto();
      expect(await client.downloadPhoto(remoteId)).toEqual(bytes);
    });

    test("keeps the first file when a photoId is uploaded twice", async () => {
      const { client, remoteId, bytes } = await createAccountWithPhoto();
      expect(await client.uploadPhoto(BOTTLE_ID, PHOTO_ID, await createJpeg("white"))).toBe(
        remoteId,
      );
      expect(await client.downloadPhoto(remoteId)).toEqual(bytes);
    });

    test("lists every page in ascending order of remoteId", async () => {
      const { client } = await createAccount();
      const file = await createJpeg();
      const photoIds = Array.from({ length: 5 }, () => randomUUID());
      for (const photoId of photoIds) await client.uploadPhoto(BOTTLE_ID, photoId, file);
      const photos = await client.listPhotos(2);
      expect(photos.map((photo) => photo.remoteId)).toEqual(photoIds.sort());
    });

    test("refuses a file that is not a JPEG", async () => {
      const { client } = await createAccount();
      await expect(
        client.uploadPhoto(BOTTLE_ID, PHOTO_ID, new Blob(["text"])),
      ).rejects.toMatchObject({ status: 415, code: "unsupported_media_type" });
    });

    test("refuses a file over 10 MB", async () => {
      const { client } = await createAccount();
      const file = new Blob([new Uint8Array(10 * 1024 * 1024 + 1)]);
      await expect(client.uploadPhoto(BOTTLE_ID, PHOTO_ID, file)).rejects.toMatchObject({
        status: 413,
        code: "payload_too_large",
      });
    });

    test("refuses a photoId that is not a UUID", async () => {
      const { client } = await createAccount();
      await expect(
        client.uploadPhoto(BOTTLE_ID, "photo-1", await createJpeg()),
      ).rejects.toMatchObject(INVALID_REQUEST);
    });

    test("does not find a deleted photo", async () => {
      const { client, remoteId } = await createAccountWithPhoto();
      await client.deletePhoto(remoteId);
      await expect(client.downloadPhoto(remoteId)).rejects.toMatchObject(NOT_FOUND);
    });

    test("confirms the deletion of a photo that does not exist", async () => {
      const { client } = await createAccount();
      await expect(client.deletePhoto(PHOTO_ID)).resolves.toBeUndefined();
    });

    test("does not find another account's photo", async () => {
      const { remoteId } = await createAccountWithPhoto();
      const { client } = await createAccount();
      await expect(client.downloadPhoto(remoteId)).rejects.toMatchObject(NOT_FOUND);
    });

    test("keeps a photo when another account deletes the same remoteId", async () => {
      const owner = await createAccountWithPhoto();
      const { client } = await createAccount();
      await client.deletePhoto(owner.remoteId);
      expect(await owner.client.listPhotos()).toHaveLength(1);
    });
  });
}
