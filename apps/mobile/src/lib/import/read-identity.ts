import type { Identity } from "../domain/bottle";
import { getYear } from "../domain/calendar-date";
import { yearSchema } from "../domain/field-schemas";
import { normalizeText } from "../domain/text";
import type { FileRules } from "./file-rules";
import { CellProblem, type ImportRow } from "./import-row";
import { readShortText } from "./read-text";
import { parseYear } from "./values/years";

export type RowIdentity = Pick<Identity, "producer" | "name" | "vintage" | "region">;

const IN_THE_FUTURE = new CellProblem("is in the future");

export function removeProducerPrefix(name: string, producer: string): string {
  const endsAtWordBoundary = name.charAt(producer.length).trim() === "";
  const isPrefix =
    endsAtWordBoundary && normalizeText(name.slice(0, producer.length)) === normalizeText(producer);
  return isPrefix ? name.slice(producer.length).trim() : name;
}

function tidyIdentityTexts(row: ImportRow): void {
  const producer = row.getText("producer")?.replace(/\s+/g, " ");
  const name = row.getText("name")?.replace(/\s+/g, " ");
  if (!producer && name) row.adjust("It has no producer, so its name is used as the producer.");
  row.setText("producer", producer ?? name);
  row.setText("name", producer && name && removeProducerPrefix(name, producer));

  const areas = new Set([row.getText("appellation"), row.getText("region")].filter(Boolean));
  row.setText("region", [...areas].join(", ") || row.getText("country"));
}

/** Undefined when the row has neither a producer nor a name. */
export function readIdentity(row: ImportRow, rules: FileRules): RowIdentity | undefined {
  const { isVerbatim } = rules.format;
  if (!isVerbatim) tidyIdentityTexts(row);
  const producer = readShortText(row, "producer");
  if (!producer) return undefined;
  const vintage = row.read("vintage", yearSchema, (text) => {
    if (isVerbatim && /^\d{4}$/.test(text)) return Number(text);
    const year = parseYear(text);
    return typeof year === "number" && year > getYear(rules.today) ? IN_THE_FUTURE : year;
  });
  return {
    producer,
    name: readShortText(row, "name"),
    vintage,
    region: readShortText(row, "region"),
  };
}
