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

/** One caption per half star, from 0.5. */
const RATING_CAPTIONS = [
  "Undrinkable",
  "Not for me",
  "Disappointing",
  "Just okay",
  "Decent",
  "Good",
  "Very good",
  "Really liked it",
  "Loved it",
  "One of the best",
];

export function getRatingCaption(rating: number | undefined): string {
  return RATING_CAPTIONS[(rating ?? 0) * 2 - 1] ?? "How was it?";
}
