import type { ErrorRequestHandler } from "express";
import { ApiError, STATUS_BY_ERROR_CODE } from "../api-error.js";

/** The router and the JSON parser throw errors with a 4xx status. Their messages can quote the body. */
function toClientError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const status = error instanceof Error && "status" in error ? Number(error.status) : NaN;
  if (status === 413) return new ApiError("payload_too_large", "body is too large");
  if (status >= 400 && status < 500)
    return new ApiError("invalid_request", "path or body is malformed");
  return undefined;
}

/** Express recognizes an error handler by its four parameters. */
export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const clientError = toClientError(error);
  if (!clientError) request.log.error({ err: error }, "request failed");
  const { code, message, retryAfterSeconds } =
    clientError ?? new ApiError("service_unavailable", "the request could not be completed");
  const status = STATUS_BY_ERROR_CODE[code];
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  if (status === 401) response.set("WWW-Authenticate", "Bearer");
  response.status(status).json({ code, message });
};
