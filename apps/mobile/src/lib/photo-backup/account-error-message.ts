import { ResponseError, UnreachableError, type ErrorCode } from "../api/api-error";
import { formatCount } from "../domain/text";
import { getSaveErrorMessage } from "../store/save-error-message";

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_credentials: "Wrong email or password.",
  invalid_request: "The server didn't accept this email or password. Check both.",
  email_taken: "This email already has an account. Sign in instead.",
  registration_closed: "This server isn't accepting new accounts.",
  unauthenticated: "Your sign-in has expired. Sign in again, then repeat this.",
};

/** What to tell the user about a failed request that they started. */
export function getAccountErrorMessage(error: unknown): string {
  if (error instanceof UnreachableError)
    return "Can't reach server. Check your connection and try again.";
  if (!(error instanceof ResponseError)) return getSaveErrorMessage(error);
  if (error.code === "rate_limited") {
    return `Too many attempts. Try again in ${formatCount(Math.ceil((error.retryAfterMs ?? 1) / 60_000), "minute")}.`;
  }
  return (
    (error.code && MESSAGES_BY_CODE[error.code]) ??
    "Can't reach server right now. Try again in a few minutes."
  );
}
