/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};

/** Removes differences of case, accents, apostrophes and spacing. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’‘`´ʼ]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The trimmed text, or undefined when it is blank. */
export function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}

export function joinDefined(
  parts: (string | number | false | undefined)[],
  separator = " · ",
): string {
  return parts
    .filter((part) => part !== undefined && part !== false && part !== "")
    .join(separator);
}

const integerFormat = new Intl.NumberFormat();

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 bottle", "1,200 bottles". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
