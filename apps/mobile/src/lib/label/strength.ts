import { MAX_PROOF } from "../domain/field-schemas";
import { convertAbvToProof } from "../domain/format-bottle";

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{1,2})?)`;
const NUMBER_START = String.raw`(?:^|[^\d.,]|[^\d][.,])`;
const ABV_BEFORE_UNIT = new RegExp(
  String.raw`${NUMBER_START}${NUMBER} ?(?:[%°]\s?\.?(?:by ?)?(?:vol|alc|abv|alk)|abv|vol\b)`,
  "g",
);
const ABV_AFTER_UNIT = new RegExp(
  String.raw`\b(?:alcohol|alcool|alc|alk|abv)[ .:/]{0,3}(?:(?:by )?vol(?:ume)?[ .:]{0,2})?${NUMBER}(?!\d| ?(?:[mc]l|proof))`,
  "g",
);
const PROOF_BEFORE_UNIT = new RegExp(String.raw`${NUMBER_START}${NUMBER}°?\s?proof`, "g");
const PROOF_AFTER_UNIT = new RegExp(
  String.raw`proof[ :]{1,2}${NUMBER}(?![\d.,]| ?(?:%|[mc]l))`,
  "g",
);
/** Followed by a word, a percentage is a share of the blend: "51% corn". */
const BARE_PERCENTAGE = new RegExp(String.raw`${NUMBER_START}${NUMBER} ?%(?! ?[a-z]{2})`, "g");

const MAX_ABV = 96;
const MIN_PROOF_AFTER_UNIT = 60;
const BARE_ABV_RANGE = { min: 5, max: 70 };

function findNumber(text: string, pattern: RegExp, min: number, max: number): number | undefined {
  return [...text.matchAll(pattern)]
    .map((match) => Number(match[1]?.replace(",", ".")))
    .find((value) => value >= min && value <= max);
}

/** `text` is normalized. ABV has priority, because British proof is on another scale. */
export function findProof(text: string): number | undefined {
  const abv =
    findNumber(text, ABV_BEFORE_UNIT, 0, MAX_ABV) ?? findNumber(text, ABV_AFTER_UNIT, 0, MAX_ABV);
  if (abv !== undefined) return convertAbvToProof(abv);

  const proof =
    findNumber(text, PROOF_BEFORE_UNIT, 1, MAX_PROOF) ??
    findNumber(text, PROOF_AFTER_UNIT, MIN_PROOF_AFTER_UNIT, MAX_PROOF);
  if (proof !== undefined) return proof;

  const bareAbv = findNumber(text, BARE_PERCENTAGE, BARE_ABV_RANGE.min, BARE_ABV_RANGE.max);
  return bareAbv === undefined ? undefined : convertAbvToProof(bareAbv);
}
