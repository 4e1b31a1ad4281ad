import type { BottleInput, Identity } from "./bottle";
import type { BottleEntry } from "./bottle-entry";
import { formatAge, formatSize, formatStrength } from "./format-bottle";
import { memoizeByReference } from "./memoize";
import { formatPrice } from "./money";
import type { ProofUnit } from "./settings";
import { capitalizeText, normalizeText } from "./text";

const getDuplicateKey = memoizeByReference((identity: Identity) =>
  [normalizeText(identity.producer), normalizeText(identity.name ?? ""), identity.vintage].join(
    "\n",
  ),
);

interface ComparedField {
  label: string;
  formatValue: (bottle: BottleInput, proofUnit: ProofUnit) => string | undefined;
  /** True when a difference suggests another product, which a merge could not represent. */
  isDistinguishing: boolean;
}

const COMPARED_FIELDS: ComparedField[] = [
  { label: "Type", isDistinguishing: true, formatValue: ({ type }) => capitalizeText(type) },
  { label: "Size", isDistinguishing: true, formatValue: ({ sizeMl }) => formatSize(sizeMl) },
  {
    label: "Strength",
    isDistinguishing: true,
    formatValue: ({ proof }, proofUnit) =>
      proof === undefined ? undefined : formatStrength(proof, proofUnit),
  },
  {
    label: "Age",
    isDistinguishing: true,
    formatValue: ({ ageYears }) => (ageYears === undefined ? undefined : formatAge(ageYears)),
  },
  { label: "Batch", isDistinguishing: true, formatValue: ({ batchCode }) => batchCode },
  { label: "Currency", isDistinguishing: true, formatValue: ({ currency }) => currency },
  {
    label: "Price",
    isDistinguishing: false,
    formatValue: ({ pricePaid, currency }) =>
      pricePaid === undefined ? undefined : formatPrice({ currency, amount: pricePaid }),
  },
];

export interface BottleDifference {
  label: string;
  existingValue: string | undefined;
  enteredValue: string;
  isDistinguishing: boolean;
}

/** The compared fields in which `entered` has a value that `existing` does not have. */
export function listDifferences(
  existing: BottleInput,
  entered: BottleInput,
  proofUnit: ProofUnit,
): BottleDifference[] {
  return COMPARED_FIELDS.flatMap(({ label, isDistinguishing, formatValue }) => {
    const existingValue = formatValue(existing, proofUnit);
    const enteredValue = formatValue(entered, proofUnit);
    if (enteredValue === undefined || enteredValue === existingValue) return [];
    return { label, existingValue, enteredValue, isDistinguishing };
  });
}

export function isDistinctProduct(existing: BottleInput, entered: BottleInput): boolean {
  return listDifferences(existing, entered, "proof").some(
    (difference) => difference.isDistinguishing,
  );
}

/**
 * The record with the producer, name and vintage of `entered`, preferring one that is the same
 * product. `editedBottle` is the stored record that `entered` replaces, if any.
 */
export function findDuplicate(
  entries: readonly BottleEntry[],
  entered: BottleInput,
  editedBottle?: Identity,
): BottleEntry | undefined {
  const key = getDuplicateKey(entered);
  if (editedBottle && getDuplicateKey(editedBottle) === key) return undefined;
  const matches = entries.filter(
    ({ bottle }) => bottle.vintage === entered.vintage && getDuplicateKey(bottle) === key,
  );
  return matches.find(({ bottle }) => !isDistinctProduct(bottle, entered)) ?? matches[0];
}
