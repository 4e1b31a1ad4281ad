/** Records the technical cause of a failure that the app has handled. Nothing leaves the phone. */
export function logHandledError(error: unknown): void {
  console.warn(error);
}
