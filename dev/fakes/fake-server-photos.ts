import { z } from "zod";
import type { RemotePhoto } from "@/lib/api/api-client";
import type { operations } from "@/lib/api/schema";
import { createJsonResponse, parseInput, RefusalError } from "./fake-server-http";

type PhotoPage = operations["listPhotos"]["responses"][200]["content"]["application/json"];
type UploadResult = operations["uploadPhoto"]["responses"][201]["content"]["application/json"];

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** The fake decodes no image, so it reports this size for every photo. */
const PHOTO_SIZE = { width: 1200, height: 1600 };

const idSchema = z.guid().toLowerCase();
/** React Native's type for a parsed form has no iterator. */
const formDataSchema = z.custom<Iterable<[string, unknown]>>(
  (value) => Symbol.iterator in Object(value),
);
const uploadSchema = z.object({ bottleId: idSchema, photoId: idSchema, file: z.instanceof(Blob) });
const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
});

async function readJpeg(file: Blob): Promise<ArrayBuffer> {
  if (file.size > MAX_FILE_BYTES) {
    throw new RefusalError(
      { status: 413, code: "payload_too_large" },
      `file must have at most ${MAX_FILE_BYTES} bytes, received ${file.size}`,
    );
  }
  const buffer = await file.arrayBuffer();
  const bytes = new Uint8Array(buffer);
  if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new RefusalError(
      { status: 415, code: "unsupported_media_type" },
      "file must be a JPEG image",
    );
  }
  return buffer;
}

/** The photos of one account. */
export class FakePhotos {
  private readonly entriesById = new Map<string, { photo: RemotePhoto; bytes: ArrayBuffer }>();

  listPhotos(): RemotePhoto[] {
    return [...this.entriesById.values()]
      .map(({ photo }) => photo)
      .sort((first, second) => (first.photoId < second.photoId ? -1 : 1));
  }

  async handleUpload(request: Request): Promise<Response> {
    const formData = parseInput(formDataSchema, await request.formData());
    const { bottleId, photoId, file } = parseInput(uploadSchema, Object.fromEntries(formData));
    const result: UploadResult = { remoteId: photoId };
    if (this.entriesById.has(photoId)) return createJsonResponse(200, result);
    const bytes = await readJpeg(file);
    const createdAt = new Date().toISOString();
    const photo = { remoteId: photoId, photoId, bottleId, createdAt, ...PHOTO_SIZE };
    this.entriesById.set(photoId, { photo, bytes });
    return createJsonResponse(201, result);
  }

  handleList(query: URLSearchParams): Response {
    const { cursor = "", limit } = parseInput(pageQuerySchema, Object.fromEntries(query));
    const remainingPhotos = this.listPhotos().filter((photo) => photo.remoteId > cursor);
    const photos = remainingPhotos.slice(0, limit);
    const nextCursor = remainingPhotos.length > limit ? (photos.at(-1)?.remoteId ?? null) : null;
    return createJsonResponse(200, { photos, nextCursor } satisfies PhotoPage);
  }

  handleDownload(remoteId: string): Response {
    const entry = this.entriesById.get(parseInput(idSchema, remoteId));
    if (!entry) {
      throw new RefusalError(
        { status: 404, code: "not_found" },
        `no photo has remoteId "${remoteId}"`,
      );
    }
    return new Response(entry.bytes, { headers: { "Content-Type": "image/jpeg" } });
  }

  handleDelete(remoteId: string): Response {
    this.entriesById.delete(parseInput(idSchema, remoteId));
    return new Response(null, { status: 204 });
  }
}
