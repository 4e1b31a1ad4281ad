import { z } from "zod";
import { bottleSchema, type Bottle } from "../domain/bottle";
import * as fields from "../domain/field-schemas";
import type { FileRules } from "./file-rules";
import type { RowRole } from "./formats/import-format";
import { CellProblem, type ImportRow } from "./import-row";
import { readDate, readDateList, readTimestamp } from "./read-dates";
import type { RowIdentity } from "./read-identity";
import { readPurchase } from "./read-purchase";
import { readShortText } from "./read-text";
import { parseMeasure } from "./values/numbers";
import { isGivenAway, parseStatus } from "./values/statuses";
import { parseYear, parseYearRange } from "./values/years";

/** The fields of both kinds. Those of the other kind are removed once the kind is known. */
export type RowDetails = Omit<
  Bottle,
  keyof RowIdentity | "id" | "kind" | "type" | "notes" | "photoIds" | "createdAt" | "updatedAt"
> & { createdAt?: string; updatedAt?: string };

const COUNT_UNIT = /^(?:x|×|btls?\.?|bottles?|bouteilles?|fl\.?|flaschen?)$/i;
const ABV_UNIT = /^(?:%|°|abv|alc|vol|by|[\s.])+$/i;
const PROOF_UNIT = /^(?:°|proof|pf)$/i;
const AGE_UNIT = /^(?:y|yo|y\.o\.|yrs?|-?years?(?:[- ]old)?|ans|jahre)$/i;
/** Lower than any wine, so the cell is a percentage that was saved as a fraction. */
const MAX_FRACTION_ABV = 1;

const countSchema = z.union([z.literal(0), fields.quantitySchema]);
const optionalYearSchema = fields.drinkWindowYearSchema.optional();
const yearRangeSchema = z.tuple([optionalYearSchema, optionalYearSchema]);

function readHolding(row: ImportRow, role: RowRole, rules: FileRules) {
  if (isGivenAway(row.getText("status") ?? "")) {
    row.moveToNotes("status", "is stored as empty");
    row.setText("status", "empty");
  }
  const status = row.read("status", bottleSchema.shape.status, parseStatus);
  const count = row.read("quantity", countSchema, (text) =>
    parseMeasure(text, COUNT_UNIT, rules.decimalSeparator),
  );
  if (count === 0 || role === "history") return { status: "empty", quantity: 1 } as const;
  return { status: status ?? "sealed", quantity: count ?? 1 };
}

function readDrinkWindow(row: ImportRow) {
  const range = row.read("drinkWindow", yearRangeSchema, parseYearRange);
  const startYear = row.read("drinkWindowStartYear", optionalYearSchema, parseYear) ?? range?.[0];
  const endYear = row.read("drinkWindowEndYear", optionalYearSchema, parseYear) ?? range?.[1];
  if (startYear === undefined || endYear === undefined || startYear <= endYear) {
    return { drinkWindowStartYear: startYear, drinkWindowEndYear: endYear };
  }
  row.setText("drinkWindow", `${startYear}–${endYear}`);
  row.moveToNotes("drinkWindow", "ends before it starts");
  return {};
}

function readAbv(row: ImportRow, rules: FileRules): number | undefined {
  return row.read("abv", fields.abvSchema, (text) => {
    const abv = parseMeasure(text, ABV_UNIT, "either");
    if (abv instanceof CellProblem || rules.format.isVerbatim || text.includes("%")) return abv;
    return abv > 0 && abv < MAX_FRACTION_ABV
      ? new CellProblem("could be a fraction or a percentage")
      : abv;
  });
}

export function readDetails(row: ImportRow, role: RowRole, rules: FileRules): RowDetails {
  const { shape } = bottleSchema;
  const { status, quantity } = readHolding(row, role, rules);
  const { sizeMl, pricePaid, currency, purchaseDate } = readPurchase(row, rules);
  const { drinkWindowStartYear, drinkWindowEndYear } = readDrinkWindow(row);
  // Without spreads, which make an interpreter add the remaining properties one at a time.
  return {
    status,
    quantity,
    sizeMl,
    pricePaid,
    currency,
    purchaseDate,
    drinkWindowStartYear,
    drinkWindowEndYear,
    storageLocation: readShortText(row, "storageLocation", ", "),
    grapeVarieties: readShortText(row, "grapeVarieties"),
    batchCode: readShortText(row, "batchCode"),
    abv: readAbv(row, rules),
    proof: row.read("proof", shape.proof, (text) => parseMeasure(text, PROOF_UNIT, "either")),
    ageYears: row.read("ageYears", shape.ageYears, (text) =>
      /^nas$/i.test(text) ? undefined : parseMeasure(text, AGE_UNIT, "either"),
    ),
    fillPercent: row.read("fillPercent", shape.fillPercent, (text) =>
      parseMeasure(text, /^%$/, "either"),
    ),
    openedDate: readDate(row, "openedDate", rules),
    finishedDates: readDateList(row, "finishedDates", rules),
    source: row.read("source", shape.source, (text) => text.trim().toLowerCase()) ?? "manual",
    createdAt: readTimestamp(row, "createdAt", rules),
    updatedAt: readTimestamp(row, "updatedAt", rules),
  };
}
