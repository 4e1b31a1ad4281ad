import type { z } from "zod";
import { unescapeText } from "../export/escape-text";
import type { ImportFormat } from "./formats/import-format";
import { IMPORT_FIELD_LABELS, JOINED_FIELDS, type ImportField } from "./import-fields";
import type { SheetRow } from "./parse-sheet";

const BLANK_MARKER = /^(?:[-–—?]+|#?n\/a|null)$/i;
const MAX_QUOTED_LENGTH = 40;

export interface Cell {
  header: string;
  text: string;
}

export interface ColumnMapping {
  format: ImportFormat;
  headers: readonly string[];
  assignedColumns: readonly { index: number; field: ImportField }[];
  columnIndexesByKey: ReadonlyMap<string, number>;
}

/** The result of a cell parser for text that has no certain value. `problem` is in the user's words. */
export class CellProblem {
  constructor(readonly problem: string) {}
}

export const UNREADABLE = new CellProblem("couldn’t be read");

function cleanCellText(rawText: string, format: ImportFormat): string {
  if (format.isVerbatim) return unescapeText(rawText);
  const text = rawText.trim().normalize("NFC").replace(/\r\n?/g, "\n");
  return BLANK_MARKER.test(text) || format.placeholders?.includes(text.toLowerCase()) ? "" : text;
}

/** One row's cells by field, and what has been changed about them. */
export class ImportRow {
  /** In the user's words. */
  readonly adjustments: string[] = [];
  /** Lines for the notes, with the text that no field could hold. */
  readonly extraNotes: string[] = [];
  /** Text from unassigned columns that helps to infer the type. */
  typeHint = "";
  private readonly cellsByField = new Map<ImportField, Cell[]>();

  constructor(
    private readonly sheetRow: SheetRow,
    private readonly mapping: ColumnMapping,
  ) {
    for (const { index, field } of mapping.assignedColumns) {
      const rawText = sheetRow.cells[index];
      const text = rawText && cleanCellText(rawText, mapping.format);
      if (!text) continue;
      const cell = { header: mapping.headers[index] ?? "", text };
      const cells = this.cellsByField.get(field);
      if (!cells) this.cellsByField.set(field, [cell]);
      else if (JOINED_FIELDS.has(field)) cells.push(cell);
      else this.extraNotes.push(`${cell.header}: ${text}`);
    }
  }

  get rowNumber(): number {
    return this.sheetRow.rowNumber;
  }

  hasColumn(headerKey: string): boolean {
    return this.mapping.columnIndexesByKey.has(headerKey);
  }

  /** The cell under `headerKey`, whichever field it fills. Empty when there is none. */
  getRawText(headerKey: string): string {
    const index = this.mapping.columnIndexesByKey.get(headerKey);
    return index === undefined ? "" : (this.sheetRow.cells[index]?.trim() ?? "");
  }

  getCells(field: ImportField): readonly Cell[] {
    return this.cellsByField.get(field) ?? [];
  }

  /** The distinct values of `field`, joined. */
  getText(field: ImportField, separator = " "): string | undefined {
    const cells = this.cellsByField.get(field);
    if (!cells || cells.length === 1) return cells?.[0]?.text;
    return [...new Set(cells.map((cell) => cell.text))].join(separator);
  }

  setText(field: ImportField, text: string | undefined): void {
    if (text) this.cellsByField.set(field, [{ header: IMPORT_FIELD_LABELS[field], text }]);
    else this.cellsByField.delete(field);
  }

  setDefaultText(field: ImportField, text: string | undefined): void {
    if (!this.cellsByField.has(field)) this.setText(field, text);
  }

  mapTexts(field: ImportField, transform: (text: string) => string): void {
    for (const cell of this.getCells(field)) cell.text = transform(cell.text);
  }

  adjust(reason: string): void {
    this.adjustments.push(reason);
  }

  /** Keeps the text of `field` in the notes, and reports `problem`. */
  moveToNotes(field: ImportField, problem: string): void {
    const label = IMPORT_FIELD_LABELS[field];
    const text = this.getText(field) ?? "";
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    this.extraNotes.push(`${label}: ${text}`);
    this.adjust(`${label} “${excerpt}” ${problem}. It’s kept in the notes.`);
  }

  /** The value of `field`. A cell that `parse` or `schema` rejects is moved to the notes. */
  read<Value>(
    field: ImportField,
    schema: z.ZodType<Value>,
    parse: (text: string, header: string) => unknown,
  ): Value | undefined {
    const cell = this.cellsByField.get(field)?.[0];
    const parsed = cell && parse(cell.text, cell.header);
    if (parsed === undefined) return undefined;
    if (parsed instanceof CellProblem) {
      this.moveToNotes(field, parsed.problem);
      return undefined;
    }
    const result = schema.safeParse(parsed);
    if (!result.success) this.moveToNotes(field, "isn’t a possible value");
    return result.data;
  }
}
