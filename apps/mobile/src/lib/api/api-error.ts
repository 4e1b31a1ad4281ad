import type { components } from "./schema";

export type ErrorCode = components["schemas"]["ApiError"]["code"];

/** No usable response: a network error, a timeout, or a page from something other than the server. */
export class UnreachableError extends Error {}

/** A response with an error status. `code` is undefined when a proxy sent it. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | undefined,
    readonly retryAfterMs: number | undefined,
  ) {
    super(`request failed with status ${status} and code "${code}"`);
  }
}

export function hasStatus(error: unknown, status: number): error is ResponseError {
  return error instanceof ResponseError && error.status === status;
}
