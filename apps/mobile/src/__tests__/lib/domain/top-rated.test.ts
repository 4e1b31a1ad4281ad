import type { BottleKind } from "@/lib/domain/bottle-types";
import { rankTopRated } from "@/lib/domain/top-rated";
import { buildEntryFixture, type EntryOverrides } from "../../helpers/fixtures";

function rankProducers(overrides: EntryOverrides[], kind?: BottleKind): string[] {
  return rankTopRated(overrides.map(buildEntryFixture), kind).map(
    ({ entry }) => entry.bottle.producer,
  );
}

it("omits a bottle without tastings", () => {
  expect(rankProducers([{ producer: "Unrated" }, { producer: "Rated", tastings: [{}] }])).toEqual([
    "Rated",
  ]);
});

it("includes an empty bottle", () => {
  expect(rankProducers([{ producer: "Finished", status: "empty", tastings: [{}] }])).toEqual([
    "Finished",
  ]);
});

it("ranks by the latest tasting when the displayed averages are equal", () => {
  const producers = rankProducers([
    {
      producer: "Mean 4.33",
      tastings: [4, 4.5, 4.5].map((rating) => ({ rating, date: "2024-01-01" })),
    },
    {
      producer: "Mean 4.25",
      tastings: [
        { rating: 4, date: "2023-01-01" },
        { rating: 4.5, date: "2024-02-01" },
      ],
    },
  ]);

  expect(producers).toEqual(["Mean 4.25", "Mean 4.33"]);
});

it("ranks by the time of entry when the latest tastings have the same date", () => {
  const producers = rankProducers([
    { producer: "Earlier", tastings: [{ createdAt: "2024-03-01T10:00:00.000Z" }] },
    { producer: "Later", tastings: [{ createdAt: "2024-03-01T11:00:00.000Z" }] },
  ]);

  expect(producers).toEqual(["Later", "Earlier"]);
});

it("lists one kind when a kind is given", () => {
  expect(
    rankProducers([{ tastings: [{}] }, { kind: "whiskey", tastings: [{}] }], "whiskey"),
  ).toEqual(["Port Ardan"]);
});
