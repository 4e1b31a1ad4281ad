import { MIN_VINTAGE } from "../domain/field-schemas";

/** Excludes digits that belong to a longer number, a code or a measurement. */
const YEAR =
  /(?:^|[^\d])(\d{4})(?!\d|[.,/-]\d| ?(?:ml|cl|m|ft|feet|bottles|bouteilles|bottiglie|botellas|cases)\b)/g;
const CODE_PREFIX = /(?:\d[.,/-]|\b[a-z]{1,2}-?|#)$/;
const OTHER_NUMBER_PREFIX =
  /(?:\b(?:est|estd|estab|esta|dal|anno|no|nr|n°|lot|batch|cask|bin|box)|established|since|founded|depuis|fondee?|desde|seit|gegrundet|fondata|fundada|classe|classement|distilled|bottled|planted|disgorged|degorge|medaille|medal|concours|©)[ .:']*(?:(?:in|en|nel|em|de|on|dor) ?)?(?:\d{1,2} )?(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* ?)?$/;
const VINTAGE_PREFIX =
  /(?:vintage|millesime|recolte|cosecha|vendemmia|annata|colheita|jahrgang)\W*$/;
const PREFIX_LENGTH = 32;
/** An unexplained year this old beside a recent one is a founding year or part of a name. */
const OLD_VINTAGE_AGE_YEARS = 60;

/** "ESTD" often stands on the line above its year; "ESTATE BOTTLED" does not describe the year. */
function getCaption(previousLine = ""): string {
  return /^\S+(?: in| en| nel)?$/.test(previousLine) ? previousLine.slice(-PREFIX_LENGTH) : "";
}

function rankYear(year: number, prefix: string, line: string, currentYear: number): number {
  if (VINTAGE_PREFIX.test(prefix)) return 3;
  if (currentYear - year > OLD_VINTAGE_AGE_YEARS) return 0;
  return line.length <= 6 ? 2 : 1;
}

/** `lines` are normalized. */
export function findVintage(lines: readonly string[], currentYear: number): number | undefined {
  let best: { year: number; rank: number } | undefined;
  for (const [lineIndex, line] of lines.entries()) {
    for (const match of line.matchAll(YEAR)) {
      const year = Number(match[1]);
      if (year < MIN_VINTAGE || year > currentYear) continue;
      const yearIndex = match.index + match[0].length - 4;
      const linePrefix = line.slice(Math.max(0, yearIndex - PREFIX_LENGTH), yearIndex);
      const prefix = linePrefix || getCaption(lines[lineIndex - 1]);
      if (CODE_PREFIX.test(linePrefix) || OTHER_NUMBER_PREFIX.test(prefix)) continue;
      const rank = rankYear(year, prefix, line, currentYear);
      if (!best || rank > best.rank) best = { year, rank };
    }
  }
  return best?.year;
}
