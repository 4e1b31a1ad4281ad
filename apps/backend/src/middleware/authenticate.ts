import type { Request } from "express";
import { ApiError } from "../api-error.js";
import { resumeSession, type Session } from "../auth/sessions.js";
import type { Database } from "../database/database.js";

/** A database failure propagates as a 503. A 401 would make the app ask the user to sign in again. */
export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
  const session = token === undefined ? undefined : await resumeSession(database, token);
  if (!session) throw new ApiError("unauthenticated", "Authorization must be a valid bearer token");
  return session;
}
