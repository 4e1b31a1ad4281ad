import Papa from "papaparse";
import { countKnownHeaders } from "./match-columns";

const DELIMITERS = [",", ";", "\t", "|"];
const INSPECTED_CHARACTER_COUNT = 20_000;
const INSPECTED_ROW_COUNT = 30;

export interface Layout {
  delimiter: string;
  newline: "\n" | "\r";
  headerRowIndex: number;
}

/**
 * The header is the first row with the most known column names or, when no row has two, the first
 * of the widest rows. Papa's own delimiter guess fails on a title row and on decimal commas.
 */
export function findLayout(text: string): Layout {
  const head = text.slice(0, INSPECTED_CHARACTER_COUNT);
  // Splitting CRLF at the LF also reads a file with mixed line endings.
  const newline = Papa.parse(head, { preview: 1 }).meta.linebreak === "\r" ? "\r" : "\n";
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, { delimiter, newline, preview: INSPECTED_ROW_COUNT }).data.map(
      (cells, headerRowIndex) => {
        const knownCount = countKnownHeaders(cells);
        const cellCount = cells.filter((cell) => cell.trim() !== "").length;
        const isSingleKnownColumn = knownCount === 1 && cells.length === 1;
        const score = knownCount >= 2 ? 1000 * knownCount : cellCount + Number(isSingleKnownColumn);
        return { delimiter, headerRowIndex, score };
      },
    ),
  );
  const [best] = candidates.sort(
    (left, right) => right.score - left.score || left.headerRowIndex - right.headerRowIndex,
  );
  return { delimiter: best?.delimiter ?? ",", newline, headerRowIndex: best?.headerRowIndex ?? 0 };
}
