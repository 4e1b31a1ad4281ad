import { createBottleInputSchema, omitOtherKindFields, type BottleInput } from "../domain/bottle";
import { DEFAULT_SIZE_ML } from "../domain/field-schemas";
import { createTastingInputSchema, type TastingInput } from "../domain/tasting";
import { toOptionalText } from "../domain/text";
import { validateCandidate, type FormResult } from "./form-result";
import { toIdentityCandidate, type FormContext, type IdentityFormValues } from "./identity-form";

export interface TastingFormValues {
  date: string;
  rating: number | undefined;
  nose: string;
  palate: string;
  finish: string;
  notes: string;
}

export function toTastingFormValues(
  tasting: Partial<TastingInput>,
  today: string,
): TastingFormValues {
  const { date = today, rating, nose = "", palate = "", finish = "", notes = "" } = tasting;
  return { date, rating, nose, palate, finish, notes };
}

export function parseTastingForm(
  values: TastingFormValues,
  today: string,
): FormResult<TastingInput> {
  return validateCandidate(createTastingInputSchema(today), {
    date: values.date,
    rating: values.rating,
    nose: toOptionalText(values.nose),
    palate: toOptionalText(values.palate),
    finish: toOptionalText(values.finish),
    notes: toOptionalText(values.notes),
  });
}

/** A tasting of a bottle that the user does not own. */
export interface Pour {
  bottle: BottleInput;
  tasting: TastingInput;
}

export function parsePourForm(
  values: IdentityFormValues & TastingFormValues,
  { today, proofUnit, currency }: FormContext & { currency: string },
): FormResult<Pour> {
  const bottle = validateCandidate(createBottleInputSchema(today), {
    ...omitOtherKindFields(toIdentityCandidate(values, proofUnit)),
    sizeMl: DEFAULT_SIZE_ML,
    currency,
    status: "empty",
    quantity: 1,
  });
  const tasting = parseTastingForm(values, today);
  if (bottle.isValid && tasting.isValid)
    return { isValid: true, output: { bottle: bottle.output, tasting: tasting.output } };
  return {
    isValid: false,
    issues: { ...(!bottle.isValid && bottle.issues), ...(!tasting.isValid && tasting.issues) },
  };
}
