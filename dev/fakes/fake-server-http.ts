import type { z } from "zod";
import type { ErrorCode } from "@/lib/api/api-error";

export interface Refusal {
  status: number;
  code: ErrorCode;
  retryAfterSeconds?: number;
}

/** Thrown by a handler, and sent as an error response. */
export class RefusalError extends Error {
  constructor(
    readonly refusal: Refusal,
    message: string,
  ) {
    super(message);
  }

  toResponse(): Response {
    const { status, code, retryAfterSeconds } = this.refusal;
    const response = createJsonResponse(status, { code, message: this.message });
    if (retryAfterSeconds !== undefined)
      response.headers.set("Retry-After", String(retryAfterSeconds));
    return response;
  }
}

export function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success)
    throw new RefusalError({ status: 400, code: "invalid_request" }, result.error.message);
  return result.data;
}
