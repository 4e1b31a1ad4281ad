import Papa from "papaparse";
import { createTimeSlicer } from "../time-slice";
import { findLayout, type Layout } from "./find-layout";
import { ImportRefusal } from "./import-types";

const MAX_ROW_COUNT = 50_000;
const CHUNK_CHARACTER_COUNT = 250_000;

export interface SheetRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  /** The rows below the header that are not blank. */
  rows: SheetRow[];
}

interface ParseOutcome extends Sheet {
  /** Parsing stops here, because a stray quotation mark merges the rows that follow it. */
  misquotedRowNumber?: number;
}

function parseChunks(text: string, layout: Layout, quoteChar: string): Promise<ParseOutcome> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const outcome: ParseOutcome = { headers: [], rows: [] };
  let rowIndex = 0;

  function addRows({ data, errors }: Papa.ParseResult<string[]>) {
    // An error past `data` belongs to the partial last row, which the next chunk parses again.
    const errorIndex = errors.find(({ type }) => type === "Quotes")?.row ?? data.length;
    if (errorIndex < data.length) outcome.misquotedRowNumber = rowIndex + errorIndex + 1;
    for (const cells of data) {
      if (rowIndex === layout.headerRowIndex) outcome.headers = cells.map((cell) => cell.trim());
      if (rowIndex > layout.headerRowIndex && cells.some((cell) => cell.trim() !== "")) {
        outcome.rows.push({ rowNumber: rowIndex + 1, cells });
      }
      rowIndex += 1;
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: layout.delimiter,
      newline: layout.newline,
      quoteChar,
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        addRows(result);
        if (outcome.misquotedRowNumber || outcome.rows.length > MAX_ROW_COUNT) {
          parser.abort();
          return;
        }
        parser.pause();
        yieldIfSliceElapsed()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(outcome),
    });
  });
}

export async function parseSheet(text: string): Promise<Sheet> {
  const layout = findLayout(text);
  let outcome = await parseChunks(text, layout, '"');
  // Plain TSV has no quoting, so a quotation mark in it is text.
  if (outcome.misquotedRowNumber && layout.delimiter === "\t") {
    outcome = await parseChunks(text, layout, "\0");
  }
  const { headers, rows, misquotedRowNumber } = outcome;
  if (misquotedRowNumber) {
    throw new ImportRefusal(
      `Row ${misquotedRowNumber} has a stray quotation mark, or the file was cut short there. Fix that row or export the file again.`,
    );
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportRefusal(
      "This file is over the limit of 50,000 rows. Split it into smaller files and import them one at a time.",
    );
  }
  if (rows.length === 0) {
    throw new ImportRefusal(
      "This file has no rows below its column names. Export it again and check that it lists your bottles.",
    );
  }
  return { headers, rows };
}
