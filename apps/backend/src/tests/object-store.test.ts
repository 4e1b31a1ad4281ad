import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { CreateBucketCommand, HeadBucketCommand, NotFound, S3Client } from "@aws-sdk/client-s3";
import { afterEach, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { openDiskObjectStore } from "../storage/disk-object-store.js";
import type { ObjectStore } from "../storage/object-store.js";
import { createS3ObjectStore } from "../storage/s3-object-store.js";
import { CLEAN_JPEG, padJpeg } from "./support/jpeg-fixtures.js";

function defineObjectStoreTests(openStore: () => Promise<ObjectStore>): void {
  let store: ObjectStore;
  let key: string;
  beforeEach(async () => {
    store = await openStore();
    key = `${randomUUID()}.jpg`;
  });
  afterEach(() => store.deleteObject(key));

  test.each([CLEAN_JPEG.length, 10 * 1024 * 1024])(
    "returns an object of %i bytes to another instance",
    async (byteCount) => {
      const bytes = padJpeg(byteCount);
      await store.putObject(key, bytes);
      const storedBytes = await (await openStore()).getObject(key);
      expect(storedBytes?.equals(bytes)).toBe(true);
    },
  );

  test("returns undefined when the object does not exist", async () => {
    expect(await store.getObject(key)).toBeUndefined();
  });

  test("returns undefined after the object is deleted", async () => {
    await store.putObject(key, CLEAN_JPEG);
    await store.deleteObject(key);
    expect(await store.getObject(key)).toBeUndefined();
  });

  test("succeeds in deleting an object that does not exist", async () => {
    await expect(store.deleteObject(key)).resolves.toBeUndefined();
  });
}

describe("disk store", () => {
  let directory: string;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), "dramvine-test-"));
    return () => rm(directory, { recursive: true });
  });

  defineObjectStoreTests(() => openDiskObjectStore(path.join(directory, "photos")));
});

const {
  TEST_S3_ENDPOINT: endpoint,
  TEST_S3_ACCESS_KEY_ID: accessKeyId = "",
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = "",
} = process.env;

describe.runIf(endpoint && accessKeyId && secretAccessKey)(
  "S3 store (needs the TEST_S3_* variables)",
  () => {
    const bucket = "dramvine-test";
    const connection = {
      endpoint,
      region: "us-east-1",
      credentials: { accessKeyId, secretAccessKey },
    };
    beforeAll(async () => {
      const client = new S3Client({ ...connection, forcePathStyle: true });
      try {
        await client.send(new HeadBucketCommand({ Bucket: bucket }));
      } catch (error) {
        if (!(error instanceof NotFound)) throw error;
        await client.send(new CreateBucketCommand({ Bucket: bucket }));
      }
    });

    defineObjectStoreTests(async () => createS3ObjectStore({ ...connection, bucket }));
  },
);
