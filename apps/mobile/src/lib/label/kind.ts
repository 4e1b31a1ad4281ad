import { getKindOfType, type BottleKind } from "../domain/bottle-types";
import type { Term, TermCategory } from "./terms";

/** Positive for whiskey, negative for wine. */
const WEIGHTS: Partial<Record<TermCategory, number>> = {
  whiskeyWords: 4,
  brand: 3,
  whiskeyRegion: 2,
  whiskeyLegal: 2,
  wineLegal: -3,
  grape: -3,
  wineRegion: -2,
  wineWords: -2,
  estateWords: -2,
  wineDesignations: -1,
  wineCountry: -1,
};
const WHISKEY_STYLE_WEIGHT = 4;
const WINE_STYLE_WEIGHT = -1;
const MIN_DECISIVE_SCORE = 2;

function getWeight(term: Term): number {
  if (term.isCommonWord) return 1;
  // Most whiskey countries also make wine.
  if (term.isCountry) return 1;
  const isStyle = term.category === "style" || term.category === "styleHint";
  if (!isStyle || !term.type) return WEIGHTS[term.category] ?? 0;
  return getKindOfType(term.type) === "whiskey" ? WHISKEY_STYLE_WEIGHT : WINE_STYLE_WEIGHT;
}

export function findKind(terms: readonly Term[]): BottleKind | undefined {
  const score = [...new Set(terms)].reduce((sum, term) => sum + getWeight(term), 0);
  if (Math.abs(score) < MIN_DECISIVE_SCORE) return undefined;
  return score > 0 ? "whiskey" : "wine";
}
