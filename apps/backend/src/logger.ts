import { pino, type DestinationStream, type Logger } from "pino";

/** A pg error carries its whole client, and an HTTP error the request body, so only these fields are logged. */
export function serializeError(error: Error & { code?: unknown }) {
  return { message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
