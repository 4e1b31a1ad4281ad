import type { Bottle } from "../domain/bottle";
import * as fields from "../domain/field-schemas";
import { formatSize } from "../domain/format-bottle";
import type { FileRules } from "./file-rules";
import { getHeaderUnit } from "./header-key";
import { CellProblem, UNREADABLE, type ImportRow } from "./import-row";
import { readDate } from "./read-dates";
import { parseCurrency, parsePrice } from "./values/prices";
import { parseSize } from "./values/sizes";

export type Purchase = Pick<Bottle, "sizeMl" | "pricePaid" | "currency" | "purchaseDate">;

function readSize(row: ImportRow, rules: FileRules): number | undefined {
  return row.read("sizeMl", fields.sizeMlSchema, (text, header) => {
    const size = parseSize(text, rules.format.sizeUnit ?? (getHeaderUnit(header) || header));
    if (size instanceof CellProblem) return size;
    const sizeMl = Math.min(Math.max(size.sizeMl, fields.MIN_SIZE_ML), fields.MAX_SIZE_ML);
    if (sizeMl !== size.sizeMl) {
      row.setText("sizeMl", formatSize(size.sizeMl));
      row.moveToNotes("sizeMl", `is stored as ${formatSize(sizeMl)}, the nearest possible size`);
    } else if (size.isUnitInferred) {
      row.adjust(`The size “${text}” has no unit, and was read as ${formatSize(sizeMl)}.`);
    }
    return sizeMl;
  });
}

/** The currency comes from the price cell, the currency column, the price header or the settings. */
export function readPurchase(row: ImportRow, rules: FileRules): Purchase {
  const { defaultCurrency } = rules;
  const columnCurrency = row.read("currency", fields.currencySchema, (text) =>
    /^[A-Z]{3}$/.test(text) ? text : (parseCurrency(text, defaultCurrency) ?? UNREADABLE),
  );
  let currency = columnCurrency ?? defaultCurrency;
  const pricePaid = row.read("pricePaid", fields.priceSchema, (text, header) => {
    const likelyCurrency = columnCurrency ?? parseCurrency(getHeaderUnit(header), currency);
    const price = parsePrice(text, likelyCurrency ?? currency, rules.decimalSeparator);
    if (price instanceof CellProblem) return price;
    if (price.isGroupingAssumed) {
      row.moveToNotes(
        "pricePaid",
        `could be thousands or decimals, and was read as ${price.amount}`,
      );
    }
    if (columnCurrency && price.currency !== columnCurrency) {
      row.moveToNotes("currency", `doesn’t match the price, which was read as ${price.currency}`);
    }
    currency = price.currency;
    return price.amount;
  });
  return {
    sizeMl: readSize(row, rules) ?? fields.DEFAULT_SIZE_ML,
    pricePaid,
    currency,
    purchaseDate: readDate(row, "purchaseDate", rules),
  };
}
