import type { Identity } from "../domain/bottle";
import type { BottleKind, BottleType } from "../domain/bottle-types";
import { convertAbvToProof, convertProofToUnit } from "../domain/format-bottle";
import { parseDecimal } from "../domain/parse-number";
import type { ProofUnit } from "../domain/settings";
import { toOptionalText } from "../domain/text";

export interface FormContext {
  today: string;
  proofUnit: ProofUnit;
}

export interface IdentityFormValues {
  kind: BottleKind;
  producer: string;
  name: string;
  type: BottleType | undefined;
  region: string;
  vintage: string;
  /** In the unit that the user has chosen: proof or ABV. */
  proof: string;
}

export function toNumberText(value: number | undefined): string {
  return value === undefined ? "" : String(value);
}

export function toIdentityFormValues(
  identity: Partial<Identity>,
  proofUnit: ProofUnit,
): IdentityFormValues {
  return {
    kind: identity.kind ?? "wine",
    producer: identity.producer ?? "",
    name: identity.name ?? "",
    type: identity.type,
    region: identity.region ?? "",
    vintage: toNumberText(identity.vintage),
    proof:
      identity.proof === undefined ? "" : String(convertProofToUnit(identity.proof, proofUnit)),
  };
}

/** Converts the text to values that still need validation. */
export function toIdentityCandidate(values: IdentityFormValues, proofUnit: ProofUnit) {
  const strength = parseDecimal(values.proof);
  return {
    kind: values.kind,
    producer: values.producer.trim(),
    name: toOptionalText(values.name),
    type: values.type,
    region: toOptionalText(values.region),
    vintage: /^n\.?v\.?$/i.test(values.vintage.trim()) ? undefined : parseDecimal(values.vintage),
    proof: strength !== undefined && proofUnit === "abv" ? convertAbvToProof(strength) : strength,
  };
}
