export type ArchiveFailure =
  | "foreign"
  | "truncated"
  | "newer-version"
  | "damaged"
  | "unexpected-entry"
  | "file-too-large"
  | "collection-too-large";

/** A file that is refused as a backup, or a collection that does not fit in one. */
export class ArchiveError extends Error {
  constructor(
    readonly failure: ArchiveFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
