import type { BottleEntry } from "./bottle-entry";
import {
  formatAge,
  formatSize,
  formatTitle,
  formatTypeAndRegion,
  formatStrength,
} from "./format-bottle";
import { formatRating, getAverageRating } from "./ratings";
import type { ProofUnit } from "./settings";
import { joinDefined } from "./text";

/** The details that may leave the phone in a share. Price, notes and storage location are private. */
export function listShareLines({ bottle, tastings }: BottleEntry, proofUnit: ProofUnit): string[] {
  const averageRating = getAverageRating(tastings);
  const measurements = joinDefined([
    bottle.proof !== undefined && formatStrength(bottle.proof, proofUnit),
    bottle.ageYears !== undefined && formatAge(bottle.ageYears),
    formatSize(bottle.sizeMl),
  ]);
  const lines = [formatTypeAndRegion(bottle), measurements];
  return averageRating === undefined
    ? lines
    : [...lines, `My rating: ${formatRating(averageRating)} out of 5`];
}

export function formatShareText(entry: BottleEntry, proofUnit: ProofUnit): string {
  return [formatTitle(entry.bottle), ...listShareLines(entry, proofUnit)].join("\n");
}
