import type { BottleStatus } from "../domain/bottle-types";
import { formatDate } from "../domain/calendar-date";
import { joinDefined } from "../domain/text";
import type { FileRules } from "./file-rules";
import type { RowRole } from "./formats/import-format";
import { CellProblem, type ImportRow } from "./import-row";
import type { PlannedTasting } from "./import-types";
import { readDate, readTimestamp } from "./read-dates";
import { joinNotes } from "./read-text";
import { parseRating, type Rating } from "./values/ratings";

/** Without a date when the file has none. */
export type RowTasting = Omit<PlannedTasting, "importRowKey" | "date"> & { date?: string };

function readRating(row: ImportRow, rules: FileRules): Rating | undefined {
  const text = row.getText("rating");
  const rating = text === undefined ? undefined : parseRating(text, rules.ratingScale);
  if (!(rating instanceof CellProblem)) return rating;
  row.moveToNotes("rating", rating.problem);
  return undefined;
}

function keepInNotes(row: ImportRow, rating: Rating | undefined, date: string | undefined): void {
  const text = joinDefined(
    [
      rating && `My rating: ${rating.originalScore ?? `${rating.stars}/5`}`,
      ...(["nose", "palate", "finish", "tastingNotes"] as const).map((field) => row.getText(field)),
    ],
    "\n",
  );
  if (text === "") return;
  row.extraNotes.push(date ? `${formatDate(date)}: ${text}` : text);
  row.adjust(
    rating
      ? "It hasn’t been opened, so your rating is kept in the notes."
      : "The tasting has no rating, so it’s kept in the notes.",
  );
}

/** A rating of a bottle that shows no sign of a tasting goes to the notes, as does unrated text. */
export function readTasting(
  row: ImportRow,
  role: RowRole,
  status: BottleStatus,
  rules: FileRules,
): RowTasting | undefined {
  const rating = readRating(row, rules);
  const date = readDate(row, "tastingDate", rules);
  const isTasted = date !== undefined || status !== "sealed" || rules.format.isEveryRatingTasting;
  if (!rating || !isTasted || role === "wishlist") {
    keepInNotes(row, rating, date);
    return undefined;
  }
  if (!date) row.adjust("The tasting has no date, so it’s dated today.");
  return {
    date,
    rating: rating.stars,
    nose: joinNotes(row, [row.getText("nose")]),
    palate: joinNotes(row, [row.getText("palate")]),
    finish: joinNotes(row, [row.getText("finish")]),
    notes: joinNotes(row, [
      row.getText("tastingNotes"),
      rating.originalScore && `Score: ${rating.originalScore}`,
      date ? undefined : "The date of this tasting is unknown.",
    ]),
    createdAt: readTimestamp(row, "tastingCreatedAt", rules),
    updatedAt: readTimestamp(row, "tastingUpdatedAt", rules),
  };
}
