import { omitOtherKindFields } from "../domain/bottle";
import { getKindOfType } from "../domain/bottle-types";
import type { ProofUnit } from "../domain/settings";
import type { ScanSuggestion } from "../label/label-types";
import type { BottleFormValues } from "./bottle-form";
import { toIdentityFormValues, toNumberText } from "./identity-form";

/** `kind` is first, because setting it resets `type`. */
export const SUGGESTED_FIELD_NAMES = [
  "kind",
  "producer",
  "name",
  "type",
  "region",
  "vintage",
  "proof",
  "ageYears",
  "sizeMl",
] as const;

type SuggestedFieldName = (typeof SUGGESTED_FIELD_NAMES)[number];

export type SuggestedValues = Partial<Pick<BottleFormValues, SuggestedFieldName>>;

function pickValues(
  values: SuggestedValues,
  isPicked: (name: SuggestedFieldName) => boolean,
): SuggestedValues {
  const names = SUGGESTED_FIELD_NAMES.filter((name) => values[name] && isPicked(name));
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** The form values of the fields that `suggestion` has. */
export function toSuggestedValues(
  suggestion: ScanSuggestion,
  proofUnit: ProofUnit,
): SuggestedValues {
  const values = {
    ...toIdentityFormValues(suggestion, proofUnit),
    kind: suggestion.kind,
    ageYears: toNumberText(suggestion.ageYears),
    sizeMl: toNumberText(suggestion.sizeMl),
  };
  return pickValues(values, () => true);
}

/**
 * The suggested values that replace nothing the user has entered. `kind` and `sizeMl` are never
 * blank, so they count as empty only while they are in `defaultedNames`.
 */
export function pickValuesForEmptyFields(
  suggested: SuggestedValues,
  current: BottleFormValues,
  defaultedNames: readonly SuggestedFieldName[],
): SuggestedValues {
  const isKindEmpty = defaultedNames.includes("kind") && !current.type;
  const kind = (isKindEmpty && suggested.kind) || current.kind;
  return pickValues(suggested, (name) => {
    if (name === "kind") return isKindEmpty;
    if (name === "type" && suggested.type && getKindOfType(suggested.type) !== kind) return false;
    return defaultedNames.includes(name) || !current[name]?.trim();
  });
}

/** How many suggested fields the form shows for `kind`. */
export function countVisibleSuggestions(
  suggested: SuggestedValues,
  kind: BottleFormValues["kind"],
): number {
  return Object.keys(omitOtherKindFields({ ...suggested, kind })).filter((name) => name !== "kind")
    .length;
}
