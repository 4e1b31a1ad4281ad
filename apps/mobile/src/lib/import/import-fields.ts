/** The fields that a column can fill, the most used first. */
export const IMPORT_FIELD_LABELS = {
  producer: "Producer",
  name: "Name",
  vintage: "Vintage",
  type: "Type or color",
  kind: "Wine or whiskey",
  quantity: "Quantity",
  status: "Sealed, open or empty",
  sizeMl: "Bottle size",
  pricePaid: "Price paid per bottle",
  currency: "Currency",
  purchaseDate: "Purchase date",
  storageLocation: "Where it’s stored",
  notes: "Notes",
  region: "Region",
  appellation: "Appellation",
  country: "Country",
  grapeVarieties: "Grapes",
  abv: "Alcohol (% ABV)",
  proof: "Proof",
  ageYears: "Age",
  batchCode: "Batch or barrel",
  drinkWindow: "Drinking window",
  drinkWindowStartYear: "Drink from",
  drinkWindowEndYear: "Drink by",
  rating: "Your rating",
  tastingDate: "Tasting date",
  tastingNotes: "Tasting notes",
  nose: "Nose",
  palate: "Palate",
  finish: "Finish",
  openedDate: "Date opened",
  finishedDates: "Date finished",
  fillPercent: "Fill level",
  priority: "Wishlist priority",
  source: "How it was added",
  createdAt: "Date added",
  updatedAt: "Date last changed",
  tastingCreatedAt: "Date the tasting was added",
  tastingUpdatedAt: "Date the tasting was changed",
  recordId: "Bottle or wishlist ID",
  tastingId: "Tasting ID",
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export function isImportField(value: string | undefined): value is ImportField {
  return value !== undefined && Object.hasOwn(IMPORT_FIELD_LABELS, value);
}

/** Several columns can fill one of these fields. Their values are joined. */
export const JOINED_FIELDS: ReadonlySet<ImportField> = new Set([
  "name",
  "type",
  "storageLocation",
  "notes",
]);
