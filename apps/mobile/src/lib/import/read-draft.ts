import { joinDefined, normalizeText } from "../domain/text";
import type { FileRules } from "./file-rules";
import type { RowRole, SkippedRow } from "./formats/import-format";
import type { ImportRow } from "./import-row";
import { readDetails, type RowDetails } from "./read-details";
import { readIdentity, removeProducerPrefix, type RowIdentity } from "./read-identity";
import { readTasting, type RowTasting } from "./read-tasting";
import { createKey, getDateKeyPart } from "./row-keys";
import { parseYear } from "./values/years";

/** A row with its values parsed. Its kind and type may still need an answer. */
export interface Draft {
  row: ImportRow;
  role: RowRole;
  identity: RowIdentity;
  details: RowDetails;
  /** Identifies the bottle or the wishlist item. */
  recordKey: string;
  tasting?: RowTasting & { importRowKey: string };
}

export function getRowTitle(row: ImportRow): string {
  const year = parseYear(row.getText("vintage") ?? "");
  const vintage = typeof year === "number" ? year : undefined;
  const producer = row.getText("producer") ?? "";
  const name = removeProducerPrefix(row.getText("name") ?? "", producer);
  return joinDefined([producer, name, vintage], " ") || "No name";
}

/** Equal for a wine whether or not the file has its producer in a column of its own. */
export function getTitleKey({ producer, name, vintage }: RowIdentity): string {
  return normalizeText(joinDefined([producer, name, vintage], " "));
}

/** Leaves out the quantity and the notes, which change between two exports of one collection. */
function createRecordKey({ row, role, identity, details }: Omit<Draft, "recordKey">): string {
  const parts = [role, identity.producer, identity.name, identity.vintage];
  // A spreadsheet program removes the leading zeros of an id and of a batch.
  const recordId = row.getText("recordId")?.replace(/^0+/, "");
  if (role === "history") return createKey(parts);
  if (recordId) return createKey([...parts, recordId]);
  return createKey([
    ...parts,
    identity.region,
    row.getText("type"),
    row.getText("status"),
    details.sizeMl,
    details.pricePaid,
    getDateKeyPart(details.purchaseDate),
    details.storageLocation,
    details.batchCode?.replace(/^0+/, ""),
    details.proof ?? details.abv,
    details.ageYears,
  ]);
}

/** `numberKey` comes from one `createOccurrenceCounter` per file. */
export function readDraft(
  row: ImportRow,
  rules: FileRules,
  numberKey: (key: string) => string,
): Draft | SkippedRow {
  const { format } = rules;
  if (!row.getText("producer") && !row.getText("name")) {
    return { skipReason: "It has no producer or name." };
  }
  const role = format.prepareRow?.(row) ?? "stock";
  if (typeof role !== "string") return role;
  const identity = readIdentity(row, rules);
  if (!identity) return { skipReason: "It has no producer." };

  const details = readDetails(row, role, rules);
  const getStoredId = (field: "recordId" | "tastingId") =>
    format.isVerbatim ? row.getText(field)?.replace(/\s/g, "").toLowerCase() : undefined;
  const baseKey = getStoredId("recordId") || createRecordKey({ row, role, identity, details });
  const isSharedRecord =
    role === "history" ||
    (role === "stock" && format.hasRepeatedRecords && row.getText("recordId"));
  const draft = {
    row,
    role,
    identity,
    details,
    recordKey: isSharedRecord ? baseKey : numberKey(baseKey),
  };

  const tasting = readTasting(row, role, details.status, rules);
  if (!tasting) return draft;
  const tastingKey =
    getStoredId("tastingId") ||
    createKey([
      "tasting",
      getTitleKey(identity),
      getDateKeyPart(tasting.date),
      tasting.rating,
      isSharedRecord ? "" : baseKey,
    ]);
  return { ...draft, tasting: { ...tasting, importRowKey: numberKey(tastingKey) } };
}
