import type { BottleInput, Identity } from "./bottle";
import { roundToDigits } from "./parse-number";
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
