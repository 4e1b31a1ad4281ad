import { ValueTooLargeError } from "../store/guarded-storage";
import { ArchiveError, type ArchiveFailure } from "./archive-error";

export type ArchiveTask = "backup" | "validation" | "restore";

const MESSAGES_BY_FAILURE: Record<ArchiveFailure, string> = {
  foreign: "This isn't a Dramvine backup. Look for a ZIP file named “dramvine-backup” and a date.",
  truncated: "The end of this file is missing. Download or copy it again, then try once more.",
  "newer-version": "A newer version of Dramvine made this backup. Update the app to restore it.",
  damaged: "Part of this file is damaged. Try another copy, or an earlier backup.",
  "unexpected-entry": "This file holds things that don't belong in a backup. Try the original.",
  "file-too-large": "This file holds more than a Dramvine backup can. Try the original.",
  "collection-too-large":
    "One backup holds up to 4 GB and 60,000 photos, and your collection is larger. You can still export it as a spreadsheet.",
};

/** Why `task` failed, what that means for the collection, and what to do, in the user's words. */
export function getArchiveErrorMessage(task: ArchiveTask, error: unknown): string {
  const reason = error instanceof ArchiveError ? MESSAGES_BY_FAILURE[error.failure] : undefined;
  switch (task) {
    case "backup":
      return reason ?? "Check that your phone has free space, then try again.";
    case "validation":
      return `${reason ?? "The file couldn't be read. Check that it's downloaded and your phone has free space."} Nothing on this phone was changed.`;
    case "restore":
      return error instanceof ValueTooLargeError
        ? "There is no room for this much text beside what you already have. Nothing was deleted."
        : "Nothing was deleted. Check that your phone has free space, then try again to restore the rest.";
  }
}
