import type { BottleInput } from "./bottle";
import { formatDate } from "./calendar-date";
import { convertProofToUnit, formatAge, formatSize } from "./format-bottle";
import { formatPrice } from "./money";
import { roundToDigits } from "./parse-number";
import type { ProofUnit } from "./settings";
import { formatInteger } from "./text";

export interface BottleFact {
  label: string;
  value: string;
}

function getProofFact(proof: number, proofUnit: ProofUnit): BottleFact {
  const value = roundToDigits(convertProofToUnit(proof, proofUnit), 2);
  return proofUnit === "abv"
    ? { label: "ABV", value: `${value}%` }
    : { label: "Proof", value: String(value) };
}

/** The labeled values on Bottle Detail. A field without a value is omitted. */
export function listBottleFacts(bottle: BottleInput, proofUnit: ProofUnit): BottleFact[] {
  const { currency, pricePaid } = bottle;
  return [
    bottle.kind === "wine" && { label: "Vintage", value: String(bottle.vintage ?? "NV") },
    bottle.proof !== undefined && getProofFact(bottle.proof, proofUnit),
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
  ].filter((fact) => fact !== false);
}
