import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import type { S3Config } from "../config.js";
import type { ObjectStore } from "./object-store.js";

const OPERATION_TIMEOUT_MS = 30_000;

function createTimeoutOptions() {
  return { abortSignal: AbortSignal.timeout(OPERATION_TIMEOUT_MS) };
}

export function createS3ObjectStore({
  bucket,
  endpoint,
  region,
  credentials,
}: S3Config): ObjectStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
  });
  return {
    async putObject(key, bytes) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes, ContentType: "image/jpeg" }),
        createTimeoutOptions(),
      );
    },
    async getObject(key) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key }),
          createTimeoutOptions(),
        );
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async deleteObject(key) {
      await client.send(
        new DeleteObjectCommand({ Bucket: bucket, Key: key }),
        createTimeoutOptions(),
      );
    },
  };
}
