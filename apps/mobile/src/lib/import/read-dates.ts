import { z } from "zod";
import { calendarDateSchema, timestampSchema } from "../domain/field-schemas";
import type { FileRules } from "./file-rules";
import type { ImportField } from "./import-fields";
import { CellProblem, type ImportRow } from "./import-row";
import { parseDate, parseTimestamp } from "./values/dates";

const IN_THE_FUTURE = new CellProblem("is in the future");
const dateListSchema = z.array(calendarDateSchema);

function rejectFuture(value: string | CellProblem, rules: FileRules): string | CellProblem {
  if (value instanceof CellProblem || rules.format.isVerbatim) return value;
  return value.slice(0, 10) > rules.today ? IN_THE_FUTURE : value;
}

export function readDate(row: ImportRow, field: ImportField, rules: FileRules) {
  return row.read(field, calendarDateSchema, (text) => rejectFuture(parseDate(text, rules), rules));
}

export function readDateList(row: ImportRow, field: ImportField, rules: FileRules) {
  return row.read(field, dateListSchema, (text) => {
    const dates = text.split(";").map((part) => rejectFuture(parseDate(part, rules), rules));
    return dates.find((date) => date instanceof CellProblem) ?? dates;
  });
}

export function readTimestamp(row: ImportRow, field: ImportField, rules: FileRules) {
  return row.read(field, timestampSchema, (text) => parseTimestamp(text, rules));
}
