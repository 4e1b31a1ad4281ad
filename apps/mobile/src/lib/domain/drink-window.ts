import type { BottleInput } from "./bottle";

type DrinkWindow = Pick<BottleInput, "drinkWindowStartYear" | "drinkWindowEndYear">;

export const READINESS_LABELS = {
  hold: "Hold",
  ready: "Ready",
  soon: "Drink soon",
  past: "Past its window",
};

export type Readiness = keyof typeof READINESS_LABELS;

/** Both years are part of the window. Undefined when neither is set. */
export function getReadiness(
  { drinkWindowStartYear: startYear, drinkWindowEndYear: endYear }: DrinkWindow,
  currentYear: number,
): Readiness | undefined {
  if (startYear === undefined && endYear === undefined) return undefined;
  if (endYear !== undefined && endYear < currentYear) return "past";
  if (endYear === currentYear) return "soon";
  return startYear !== undefined && startYear > currentYear ? "hold" : "ready";
}

export function formatDrinkWindow({
  drinkWindowStartYear: startYear,
  drinkWindowEndYear: endYear,
}: DrinkWindow): string | undefined {
  if (startYear === undefined) return endYear === undefined ? undefined : `By ${endYear}`;
  return endYear === undefined ? `From ${startYear}` : `${startYear}–${endYear}`;
}
