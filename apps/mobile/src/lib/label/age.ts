const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
};
const NUMBER_WORD = `(?:${Object.keys(NUMBER_WORDS).join("|")})`;
const AGE = String.raw`(\d{1,2}|${NUMBER_WORD}(?:[ -]${NUMBER_WORD})?)`;

/** In order of reliability. */
const AGE_STATEMENTS = [
  new RegExp(String.raw`\baged?\s?(?:for\s)?${AGE}\s?(?:years?|yrs?)`),
  new RegExp(
    String.raw`\b${AGE}[\s-]?(?:(?:years?|yrs?)[\s-]?old|y\.?o\b|ans d ?age|jahre alt|年)`,
  ),
  new RegExp(String.raw`\baged\syears\s${AGE}\b`),
  new RegExp(String.raw`(?:^|\n)${AGE}\saged\syears`),
  new RegExp(String.raw`\b${AGE}\s?(?:years?|yrs?|ans|anos|anni|jahre)$`, "m"),
];
/** "For over 50 years" describes the company. */
const HISTORY = /\b(?:over|than|for|nearly|almost|depuis) \d{2,3} (?:years|ans)$/gm;
/** Scotch often prints the age as a bare numeral. Other numbers may be batch or cask numbers. */
const BARE_COMMON_AGE = /^(10|12|14|15|16|17|18|21|25|30)$/m;

function parseAge(text: string): number {
  return text.split(/[ -]/).reduce((sum, word) => sum + (NUMBER_WORDS[word] ?? Number(word)), 0);
}

/** `text` is normalized. */
export function findAgeYears(text: string, isWhiskey: boolean): number | undefined {
  const patterns = isWhiskey ? [...AGE_STATEMENTS, BARE_COMMON_AGE] : AGE_STATEMENTS;
  const statementText = text.replace(HISTORY, (history, index: number) =>
    text.endsWith("aged ", index) ? history : "",
  );
  for (const pattern of patterns) {
    const ageText = pattern.exec(statementText)?.[1];
    if (ageText !== undefined) return parseAge(ageText);
  }
  return undefined;
}
