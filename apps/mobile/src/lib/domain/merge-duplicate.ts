import { MAX_PHOTO_COUNT, omitOtherKindFields, type Bottle, type BottleInput } from "./bottle";
import { formatDrinkWindow } from "./drink-window";
import { listDifferences } from "./duplicates";
import { MAX_NOTE_LENGTH, MAX_QUANTITY } from "./field-schemas";
import { roundToDigits } from "./parse-number";
import type { ProofUnit } from "./settings";
import { countOnHand } from "./status";
import { formatCount, joinDefined, normalizeText } from "./text";

/** Enough digits for an average price times its quantity to round to the amount paid. */
const AVERAGE_PRICE_DIGIT_COUNT = 6;

type Price = Pick<BottleInput, "pricePaid" | "currency">;

function mergePrices(existing: BottleInput, entered: BottleInput): Price {
  const existingPrice = { pricePaid: existing.pricePaid, currency: existing.currency };
  if (entered.pricePaid === undefined) return existingPrice;
  if (existing.pricePaid === undefined)
    return { pricePaid: entered.pricePaid, currency: entered.currency };
  if (existing.currency !== entered.currency) return existingPrice;
  const existingCount = countOnHand(existing);
  const totalPaid = existing.pricePaid * existingCount + entered.pricePaid * entered.quantity;
  const averagePrice = totalPaid / (existingCount + entered.quantity);
  return { ...existingPrice, pricePaid: roundToDigits(averagePrice, AVERAGE_PRICE_DIGIT_COUNT) };
}

function mergeNotes(
  existingNotes: string | undefined,
  enteredNotes: string | undefined,
): string | undefined {
  if (existingNotes === enteredNotes) return existingNotes;
  return joinDefined([existingNotes, enteredNotes], "\n\n") || undefined;
}

/** "Increase quantity": adds the entered bottles to `existing`, and fills the fields that it lacks. */
export function mergeDuplicate(
  existing: Bottle,
  entered: BottleInput,
  enteredFinishedDates?: string[],
): Bottle {
  const isRestock = existing.status === "empty";
  const drinkWindow = formatDrinkWindow(existing) ? existing : entered;
  return omitOtherKindFields({
    ...existing,
    ...mergePrices(existing, entered),
    region: existing.region ?? entered.region,
    proof: existing.proof ?? entered.proof,
    ageYears: existing.ageYears ?? entered.ageYears,
    storageLocation: isRestock
      ? (entered.storageLocation ?? existing.storageLocation)
      : (existing.storageLocation ?? entered.storageLocation),
    grapeVarieties: existing.grapeVarieties ?? entered.grapeVarieties,
    abv: existing.abv ?? entered.abv,
    batchCode: existing.batchCode ?? entered.batchCode,
    drinkWindowStartYear: drinkWindow.drinkWindowStartYear,
    drinkWindowEndYear: drinkWindow.drinkWindowEndYear,
    purchaseDate: isRestock
      ? (entered.purchaseDate ?? existing.purchaseDate)
      : (existing.purchaseDate ?? entered.purchaseDate),
    finishedDates: enteredFinishedDates
      ? [...(existing.finishedDates ?? []), ...enteredFinishedDates].sort()
      : existing.finishedDates,
    status: isRestock ? "sealed" : existing.status,
    quantity: countOnHand(existing) + entered.quantity,
    notes: mergeNotes(existing.notes, entered.notes),
  });
}

/** Why the two cannot be merged, in the user's words. Undefined when they can. */
export function getMergeRefusal(existing: Bottle, entered: BottleInput): string | undefined {
  const merged = mergeDuplicate(existing, entered);
  if (merged.quantity > MAX_QUANTITY) return "Together they would be more than 9,999 bottles.";
  if ((merged.notes?.length ?? 0) > MAX_NOTE_LENGTH)
    return "Together their notes would be over 10,000 characters.";
  return undefined;
}

const DESCRIPTIVE_FIELDS: Record<string, (bottle: BottleInput) => string | undefined> = {
  region: (bottle) => bottle.region,
  "storage location": (bottle) => bottle.storageLocation,
  grapes: (bottle) => bottle.grapeVarieties,
  alcohol: ({ abv }) => (abv === undefined ? undefined : `${abv}%`),
  "drinking window": formatDrinkWindow,
};

/** What the user entered that the merged record would not keep, in the user's words. */
export function listMergeLosses(
  existing: Bottle,
  entered: BottleInput,
  enteredPhotoCount: number,
  proofUnit: ProofUnit,
): string[] {
  const merged = mergeDuplicate(existing, entered);
  const isPriceAveraged = merged.currency === entered.currency;
  const losses = listDifferences(merged, entered, proofUnit)
    .filter((difference) => difference.isDistinguishing || !isPriceAveraged)
    .map(({ label, enteredValue }) => `${label.toLowerCase()} (${enteredValue})`);
  for (const [label, getText] of Object.entries(DESCRIPTIVE_FIELDS)) {
    const enteredText = getText(entered);
    if (enteredText && normalizeText(enteredText) !== normalizeText(getText(merged) ?? ""))
      losses.push(`${label} (${enteredText})`);
  }
  if (entered.status !== "sealed" && entered.status !== merged.status)
    losses.push(`status (${entered.status})`);
  if (entered.purchaseDate && entered.purchaseDate !== merged.purchaseDate)
    losses.push("purchase date");
  const excessPhotoCount = existing.photoIds.length + enteredPhotoCount - MAX_PHOTO_COUNT;
  if (excessPhotoCount > 0)
    losses.push(`${formatCount(excessPhotoCount, "photo")} past the limit of 4`);
  return losses;
}
