import { ResponseError, UnreachableError } from "../api/api-error";
import type { BackupFailure } from "../domain/photo";

const REQUEST_TIMEOUT_STATUS = 408;

export const FAILURE_MESSAGES: Record<BackupFailure, string> = {
  unreachable: "Can't reach server",
  server: "The server had a problem",
  "phone-storage": "This phone couldn't read or save a photo",
  quota: "Your backup storage is full",
  rejected: "The server didn't accept a photo",
  "missing-file": "A photo is missing from this phone and isn't in your backup",
};

export function classifyFailure(error: unknown): BackupFailure {
  if (error instanceof UnreachableError) return "unreachable";
  if (!(error instanceof ResponseError)) return "phone-storage";
  if (error.status === REQUEST_TIMEOUT_STATUS) return "unreachable";
  if (error.status >= 500) return "server";
  if (error.code === "quota_exceeded") return "quota";
  return error.code === "not_found" ? "missing-file" : "rejected";
}
