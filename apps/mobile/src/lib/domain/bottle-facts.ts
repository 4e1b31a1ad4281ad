import type { BottleInput } from "./bottle";
import { formatDate } from "./calendar-date";
import { formatDrinkWindow } from "./drink-window";
import { convertProofToUnit, formatAge, formatSize } from "./format-bottle";
import { formatPrice } from "./money";
import { roundToDigits } from "./parse-number";
import type { ProofUnit } from "./settings";
import { formatInteger } from "./text";

export interface BottleFact {
  label: string;
  value: string;
  /** True for text that needs a full row. */
  isWide?: boolean;
}

function getProofFact(proof: number, proofUnit: ProofUnit): BottleFact {
  const value = roundToDigits(convertProofToUnit(proof, proofUnit), 2);
  return proofUnit === "abv"
    ? { label: "ABV", value: `${value}%` }
    : { label: "Proof", value: String(value) };
}

const MAX_NARROW_TEXT_LENGTH = 12;

function getTextFact(label: string, value: string | undefined): BottleFact | false {
  return value !== undefined && { label, value, isWide: value.length > MAX_NARROW_TEXT_LENGTH };
}

/** The labeled values on Bottle Detail. A field without a value is omitted. */
export function listBottleFacts(bottle: BottleInput, proofUnit: ProofUnit): BottleFact[] {
  const { currency, pricePaid } = bottle;
  const drinkWindow = formatDrinkWindow(bottle);
  return [
    bottle.kind === "wine" && { label: "Vintage", value: String(bottle.vintage ?? "NV") },
    bottle.proof !== undefined && getProofFact(bottle.proof, proofUnit),
    bottle.abv !== undefined && { label: "ABV", value: `${bottle.abv}%` },
    bottle.ageYears !== undefined && { label: "Age", value: formatAge(bottle.ageYears) },
    { label: "Size", value: formatSize(bottle.sizeMl) },
    pricePaid !== undefined && {
      label: "Paid",
      value: formatPrice({ currency, amount: pricePaid }),
    },
    bottle.purchaseDate !== undefined && {
      label: "Bought",
      value: formatDate(bottle.purchaseDate),
    },
    { label: "Quantity", value: formatInteger(bottle.quantity) },
    drinkWindow !== undefined && { label: "Drink", value: drinkWindow },
    getTextFact("Grapes", bottle.grapeVarieties),
    getTextFact("Batch", bottle.batchCode),
    getTextFact("Stored in", bottle.storageLocation),
    getTextFact("Notes", bottle.notes),
  ].filter((fact) => fact !== false);
}
