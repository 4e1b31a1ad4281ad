const ESCAPE_CHARACTER = "'";

/** Text that a spreadsheet program would evaluate, trim or convert. */
const UNSAFE_TEXT_PATTERNS = [
  /^[=+\-@'#\s]/,
  // "014", "1/2", "12%", "$5", "1E5".
  /^[\d\s.,:/%$€£()+-]+(?:e[+-]?\d+|[ap]m?)?$/i,
  // "MAR1", "3 May".
  /^(?=.*\d)[\d\s,/-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s,/-]*$/i,
  /^(?:true|false)$/i,
];

/** Prefixes an apostrophe where a spreadsheet program would not keep `text` as text. */
export function escapeText(text: string): string {
  const isUnsafe = UNSAFE_TEXT_PATTERNS.some((pattern) => pattern.test(text));
  return isUnsafe ? ESCAPE_CHARACTER + text : text;
}

export function unescapeText(cellText: string): string {
  return cellText.startsWith(ESCAPE_CHARACTER) ? cellText.slice(1) : cellText;
}
