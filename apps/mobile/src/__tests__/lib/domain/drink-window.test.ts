import { getReadiness } from "@/lib/domain/drink-window";

it.each([
  [2028, 2035, "hold"],
  [2028, undefined, "hold"],
  [2027, 2030, "ready"],
  [undefined, 2030, "ready"],
  [2020, 2027, "soon"],
  [2020, 2026, "past"],
  [undefined, undefined, undefined],
])(
  "rates the window %s to %s as %s in 2027",
  (drinkWindowStartYear, drinkWindowEndYear, expectedReadiness) => {
    expect(getReadiness({ drinkWindowStartYear, drinkWindowEndYear }, 2027)).toBe(
      expectedReadiness,
    );
  },
);
