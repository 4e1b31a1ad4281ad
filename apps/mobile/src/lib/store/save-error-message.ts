import { UnreadableValueError, ValueTooLargeError } from "./guarded-storage";

/** What to tell the user about a failed write. */
export function getSaveErrorMessage(error: unknown): string {
  if (error instanceof UnreadableValueError) {
    return "Couldn't save, because some of your data can't be read. Tap Retry on the Shelf, then try again.";
  }
  if (error instanceof ValueTooLargeError) {
    return "Couldn't save, because there is no room for this much text. Shorten the notes and try again.";
  }
  return "Couldn't save. Check that your phone has free space, then try again.";
}
