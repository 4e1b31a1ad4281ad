import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { ApiError } from "../api-error.js";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const parseJson = promisify(express.json({ limit: "4kb" }));
const parseMultipart = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: 256 } }).single(
    "file",
  ),
);

function createFileTooLargeError(): ApiError {
  return new ApiError("payload_too_large", `file must be at most ${MAX_FILE_BYTES} bytes`);
}

async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body;
}

async function readMultipartBody(request: Request, response: Response): Promise<unknown> {
  if (Number(request.get("Content-Length")) > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES)
    throw createFileTooLargeError();
  try {
    await parseMultipart(request, response);
  } catch (error) {
    // multer's errors have no HTTP status, and each of them is caused by the request.
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE")
      throw createFileTooLargeError();
    throw new ApiError(
      "invalid_request",
      "body must be multipart form data with one part named file",
    );
  }
  return { ...request.body, file: request.file?.buffer };
}

export const BODY_READERS = {
  "application/json": readJsonBody,
  "multipart/form-data": readMultipartBody,
};
