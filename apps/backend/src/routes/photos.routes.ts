import { z } from "zod";
import { storePhoto } from "../controllers/photo-upload.controller.js";
import { deletePhoto, listPhotos, readPhoto } from "../controllers/photos.controller.js";
import { defineRoute, NO_OUTPUT } from "./route.js";

const idSchema = z.guid().toLowerCase();
const jpegSchema = z
  .instanceof(Buffer, { error: "must be a file" })
  .meta({ type: "string", format: "binary" });
const remoteIdInputSchema = z.object({ params: z.object({ remoteId: idSchema }) });

const remotePhotoSchema = z
  .object({
    remoteId: z.guid(),
    photoId: z.guid(),
    bottleId: z.guid(),
    width: z.int(),
    height: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "RemotePhoto" });

export const photoRoutes = [
  defineRoute({
    operationId: "uploadPhoto",
    summary: "Store a JPEG of at most 10 MB and 25 megapixels. Its remoteId equals its photoId.",
    method: "post",
    path: "/photos",
    input: z.object({
      body: z.object({ bottleId: idSchema, photoId: idSchema, file: jpegSchema }),
    }),
    bodyType: "multipart/form-data",
    output: z.object({ remoteId: z.guid() }),
    outputType: "application/json",
    successDescriptions: { 200: "The photo was already stored", 201: "The photo was stored" },
    errorCodes: ["quota_exceeded", "unsupported_media_type", "invalid_image", "rate_limited"],
    async handle({ body }, { dependencies, session, signal }) {
      const isNew = await storePhoto(dependencies, { ...body, userId: session.userId, signal });
      return { status: isNew ? 201 : 200, body: { remoteId: body.photoId } };
    },
  }),
  defineRoute({
    operationId: "listPhotos",
    summary: "List the account's photos",
    method: "get",
    path: "/photos",
    input: z.object({
      query: z.object({
        cursor: idSchema.optional(),
        limit: z.coerce.number().int().min(1).max(1000).default(100),
      }),
    }),
    output: z.object({ photos: z.array(remotePhotoSchema), nextCursor: z.string().nullable() }),
    outputType: "application/json",
    successDescriptions: { 200: "One page. nextCursor is null on the last page." },
    handle: async ({ query }, { dependencies, session }) => ({
      status: 200,
      body: await listPhotos(dependencies, session.userId, query),
    }),
  }),
  defineRoute({
    operationId: "downloadPhoto",
    summary: "Download a photo",
    method: "get",
    path: "/photos/{remoteId}",
    input: remoteIdInputSchema,
    output: jpegSchema,
    outputType: "image/jpeg",
    successDescriptions: { 200: "The photo" },
    errorCodes: ["not_found"],
    handle: async ({ params }, { dependencies, session }) => ({
      status: 200,
      body: await readPhoto(dependencies, session.userId, params.remoteId),
    }),
  }),
  defineRoute({
    operationId: "deletePhoto",
    summary: "Delete a photo",
    method: "delete",
    path: "/photos/{remoteId}",
    input: remoteIdInputSchema,
    output: NO_OUTPUT,
    successDescriptions: { 204: "The account has no such photo any more" },
    async handle({ params }, { dependencies, session }) {
      await deletePhoto(dependencies, session.userId, params.remoteId);
      return { status: 204 };
    },
  }),
];
