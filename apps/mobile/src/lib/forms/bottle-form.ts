import { createBottleInputSchema, omitOtherKindFields, type BottleInput } from "../domain/bottle";
import type { BottleStatus } from "../domain/bottle-types";
import { getFractionDigitCount } from "../domain/currencies";
import { DEFAULT_SIZE_ML } from "../domain/field-schemas";
import {
  isAmbiguousNumber,
  parseDecimal,
  parseWholeNumber,
  roundToDigits,
} from "../domain/parse-number";
import type { DraftPhoto } from "../domain/photo";
import type { Settings } from "../domain/settings";
import { toOptionalText } from "../domain/text";
import { validateCandidate, type FieldIssues, type FormResult } from "./form-result";
import {
  toIdentityCandidate,
  toIdentityFormValues,
  toNumberText,
  type FormContext,
  type IdentityFormValues,
} from "./identity-form";

type CellarDetailValues = ReturnType<typeof toCellarDetailValues>;

export interface BottleFormValues extends IdentityFormValues, CellarDetailValues {
  ageYears: string;
  sizeMl: string;
  pricePaid: string;
  currency: string;
  purchaseDate: string | undefined;
  status: BottleStatus;
  quantity: string;
  notes: string;
  photos: DraftPhoto[];
}

function toCellarDetailValues(bottle: Partial<BottleInput>) {
  return {
    storageLocation: bottle.storageLocation ?? "",
    grapeVarieties: bottle.grapeVarieties ?? "",
    abv: toNumberText(bottle.abv),
    drinkWindowStartYear: toNumberText(bottle.drinkWindowStartYear),
    drinkWindowEndYear: toNumberText(bottle.drinkWindowEndYear),
    batchCode: bottle.batchCode ?? "",
    openedDate: bottle.openedDate,
  };
}

/** True when a field under "More details" has a value. */
export function hasCellarDetails(values: CellarDetailValues): boolean {
  const names = Object.keys(toCellarDetailValues({}));
  return Object.entries(values).some(([name, value]) => names.includes(name) && value);
}

/** Never three decimals, which `findPriceIssues` would report as ambiguous. */
function toPriceText(price: number | undefined): string {
  if (price === undefined || Number.isInteger(price)) return toNumberText(price);
  if (roundToDigits(price, 2) === price) return price.toFixed(2);
  return roundToDigits(price, 3) === price ? price.toFixed(4) : String(price);
}

export function toBottleFormValues(
  bottle: Partial<BottleInput>,
  photos: DraftPhoto[],
  settings: Pick<Settings, "defaultCurrency" | "proofUnit">,
): BottleFormValues {
  return {
    ...toIdentityFormValues(bottle, settings.proofUnit),
    ...toCellarDetailValues(bottle),
    ageYears: toNumberText(bottle.ageYears),
    sizeMl: String(bottle.sizeMl ?? DEFAULT_SIZE_ML),
    pricePaid: toPriceText(bottle.pricePaid),
    currency: bottle.currency ?? settings.defaultCurrency,
    purchaseDate: bottle.purchaseDate,
    status: bottle.status ?? "sealed",
    quantity: String(bottle.quantity ?? 1),
    notes: bottle.notes ?? "",
    photos,
  };
}

function findPriceIssues({ pricePaid, currency }: BottleFormValues): FieldIssues {
  if (!isAmbiguousNumber(pricePaid) || getFractionDigitCount(currency) === 3) return {};
  const message = `Type ${parseWholeNumber(pricePaid)} or ${parseDecimal(pricePaid)?.toFixed(2)}, whichever you mean`;
  return { pricePaid: { message, isIncomplete: true } };
}

export function parseBottleForm(
  values: BottleFormValues,
  { today, proofUnit }: FormContext,
): FormResult<BottleInput> {
  const candidate = omitOtherKindFields({
    ...toIdentityCandidate(values, proofUnit),
    ageYears: parseDecimal(values.ageYears),
    sizeMl: parseWholeNumber(values.sizeMl),
    pricePaid: parseDecimal(values.pricePaid),
    currency: values.currency,
    purchaseDate: values.purchaseDate,
    status: values.status,
    quantity: parseWholeNumber(values.quantity),
    notes: toOptionalText(values.notes),
    storageLocation: toOptionalText(values.storageLocation),
    grapeVarieties: toOptionalText(values.grapeVarieties),
    abv: parseDecimal(values.abv),
    drinkWindowStartYear: parseDecimal(values.drinkWindowStartYear),
    drinkWindowEndYear: parseDecimal(values.drinkWindowEndYear),
    batchCode: toOptionalText(values.batchCode),
    openedDate: values.status === "open" ? values.openedDate : undefined,
  });
  return validateCandidate(createBottleInputSchema(today), candidate, findPriceIssues(values));
}
