import type { Tasting } from "./tasting";

/** The mean rating rounded to 0.1, with a half rounded up. Undefined without tastings. */
export function getAverageRating(tastings: readonly Pick<Tasting, "rating">[]): number | undefined {
  if (tastings.length === 0) return undefined;
  let ratingSum = 0;
  for (const tasting of tastings) ratingSum += tasting.rating;
  // Multiplying first keeps a mean such as 4.35 exact, so it rounds to 4.4.
  return Math.round((ratingSum * 10) / tastings.length) / 10;
}

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}
