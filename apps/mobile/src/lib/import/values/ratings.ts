import { MAX_RATING, MIN_RATING } from "../../domain/tasting";
import { CellProblem, UNREADABLE } from "../import-row";
import { parseMeasure } from "./numbers";

const SCALES = [5, 10, 20, 100];
const RATING_UNIT = /^(?:\+|%|\*|★|pts?\.?|points?|stars?)$/i;
const STATED_SCALE = /^(.+?)\s*(?:\/|out of)\s*(5|10|20|100)$/i;

/** The lowest score out of 100 for each rating. */
const RATING_THRESHOLDS = [
  [97, 5],
  [93, 4.5],
  [89, 4],
  [85, 3.5],
  [80, 3],
  [75, 2.5],
  [70, 2],
  [60, 1.5],
] as const;

export interface Rating {
  stars: number;
  /** Such as "92/100". Present when the scale is not five stars. */
  originalScore?: string;
}

/** The smallest scale that holds every bare number in `texts`. */
export function findRatingScale(texts: Iterable<string>): number {
  let maxScore = 0;
  for (const text of texts) {
    const score = parseMeasure(text, RATING_UNIT, "either");
    if (typeof score === "number" && score <= 100) maxScore = Math.max(maxScore, score);
  }
  return SCALES.find((scale) => maxScore <= scale) ?? 100;
}

/** Undefined for a score of 0, which means unrated. */
export function parseRating(text: string, fileScale: number): Rating | CellProblem | undefined {
  const starText = text.replace(/[☆\ufe0f]/g, "");
  if (/^[★⭐*]{1,5}$/.test(starText)) return { stars: starText.length };
  const [, scoreText = text, scaleText] = STATED_SCALE.exec(text) ?? [];
  const scale = scaleText ? Number(scaleText) : fileScale;
  const score = parseMeasure(scoreText, RATING_UNIT, "either");
  if (score instanceof CellProblem || score < 0 || score > scale) return UNREADABLE;
  if (score === 0) return undefined;
  const originalScore = scale === MAX_RATING ? undefined : `${score}/${scale}`;
  if (scale !== 100) {
    const stars = Math.round((score / scale) * MAX_RATING * 2) / 2;
    return { stars: Math.max(MIN_RATING, stars), originalScore };
  }
  if (score <= MAX_RATING && !scaleText) return new CellProblem("could be stars or points");
  return {
    stars: RATING_THRESHOLDS.find(([minScore]) => score >= minScore)?.[1] ?? 1,
    originalScore,
  };
}
