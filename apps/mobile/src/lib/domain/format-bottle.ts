import type { BottleInput, Identity } from "./bottle";
import type { BottleEntry } from "./bottle-entry";
import { roundToDigits } from "./parse-number";
import { formatRating, getAverageRating } from "./ratings";
import type { ProofUnit } from "./settings";
import { capitalizeText, formatCount, formatInteger, joinDefined } from "./text";

export function convertAbvToProof(abv: number): number {
  return roundToDigits(abv * 2, 4);
}

export function convertProofToUnit(proof: number, proofUnit: ProofUnit): number {
  return proofUnit === "abv" ? proof / 2 : proof;
}

export function formatStrength(proof: number, proofUnit: ProofUnit): string {
  const value = roundToDigits(convertProofToUnit(proof, proofUnit), 2);
  return proofUnit === "abv" ? `${value}% ABV` : `${value} proof`;
}

export function formatSize(sizeMl: number): string {
  return `${formatInteger(sizeMl)} ml`;
}

export function formatAge(ageYears: number): string {
  return formatCount(ageYears, "year");
}

/** "2019" or "NV" for a wine, the strength for a whiskey. */
export function formatVintageOrStrength(
  identity: Identity,
  proofUnit: ProofUnit,
): string | undefined {
  if (identity.kind === "wine") return String(identity.vintage ?? "NV");
  return identity.proof === undefined ? undefined : formatStrength(identity.proof, proofUnit);
}

/** "Casa Ribera Reserva 2019". */
export function formatTitle(identity: Identity): string {
  return joinDefined([identity.producer, identity.name, identity.vintage], " ");
}

/** The line below the producer: the name, or the type when there is no name. */
export function formatSubtitle(identity: Identity): string {
  return identity.name ?? capitalizeText(identity.type ?? identity.kind);
}

/** "Red · Rioja". */
export function formatTypeAndRegion(bottle: BottleInput): string {
  return joinDefined([capitalizeText(bottle.type), bottle.region]);
}

/** The third line of a card: "2019 · Rioja", or "107 proof · Batch 014 · Kentucky". */
export function formatCardDetails(bottle: BottleInput, proofUnit: ProofUnit): string {
  return joinDefined([
    formatVintageOrStrength(bottle, proofUnit),
    formatBatch(bottle),
    bottle.region,
  ]);
}

/** A bare code such as "014" gets the word "Batch". Anything else describes itself. */
export function formatBatch({ batchCode }: BottleInput): string | undefined {
  return batchCode && /^\S*\d\S*$/.test(batchCode) ? `Batch ${batchCode}` : batchCode;
}

/** A bottle on the Shelf, as a screen reader announces it. */
export function describeEntry({ bottle, tastings }: BottleEntry, proofUnit: ProofUnit): string {
  const averageRating = getAverageRating(tastings);
  return joinDefined(
    [
      bottle.producer,
      formatSubtitle(bottle),
      formatCardDetails(bottle, proofUnit),
      bottle.status,
      bottle.quantity > 1 && formatCount(bottle.quantity, "bottle"),
      averageRating && `rated ${formatRating(averageRating)}`,
    ],
    ", ",
  );
}
