import { sortEntries, type ShelfSort } from "@/lib/domain/shelf-sort";
import { buildEntryFixture, type EntryOverrides } from "../../helpers/fixtures";

const OLDER = "2024-01-01T00:00:00.000Z";
const NEWER = "2024-06-01T00:00:00.000Z";

function sortBottles(sort: ShelfSort, bottles: EntryOverrides[]) {
  return sortEntries(bottles.map(buildEntryFixture), sort, "USD").map(({ bottle }) => bottle);
}

describe("sortEntries", () => {
  it.each<ShelfSort>(["recent", "producer", "vintage", "rating", "price"])(
    "puts the newest first among otherwise equal bottles when sorting by %s",
    (sort) => {
      const fields = { vintage: 2019, pricePaid: 32, tastings: [{ rating: 4 }] };
      const bottles = sortBottles(sort, [
        { ...fields, createdAt: OLDER },
        { ...fields, createdAt: NEWER },
      ]);
      expect(bottles.map(({ createdAt }) => createdAt)).toEqual([NEWER, OLDER]);
    },
  );

  it("sorts producers by locale when they differ in case and accents", () => {
    const bottles = sortBottles(
      "producer",
      ["Zind", "Évian", "de Villaine", "Faiveley"].map((producer) => ({ producer })),
    );
    expect(bottles.map(({ producer }) => producer)).toEqual([
      "de Villaine",
      "Évian",
      "Faiveley",
      "Zind",
    ]);
  });

  it("sorts vintages from the newest, with non-vintage last", () => {
    const bottles = sortBottles("vintage", [{}, { vintage: 2015 }, { vintage: 2020 }]);
    expect(bottles.map(({ vintage }) => vintage)).toEqual([2020, 2015, undefined]);
  });

  it("sorts by average rating from the highest, with unrated last", () => {
    const bottles = sortBottles("rating", [
      { name: "unrated" },
      { name: "average 3", tastings: [{ rating: 5 }, { rating: 1 }] },
      { name: "average 4", tastings: [{ rating: 4 }] },
    ]);
    expect(bottles.map(({ name }) => name)).toEqual(["average 4", "average 3", "unrated"]);
  });

  it("sorts prices within each currency, with the default currency first", () => {
    const bottles = sortBottles("price", [
      { pricePaid: 9000, currency: "JPY" },
      { pricePaid: 20 },
      { pricePaid: 50, currency: "EUR" },
      { pricePaid: 80 },
    ]);
    expect(bottles.map(({ pricePaid }) => pricePaid)).toEqual([80, 20, 50, 9000]);
  });

  it("puts a missing price after a price of 0 and after other currencies", () => {
    const bottles = sortBottles("price", [{}, { pricePaid: 5, currency: "EUR" }, { pricePaid: 0 }]);
    expect(bottles.map(({ pricePaid }) => pricePaid)).toEqual([0, 5, undefined]);
  });
});
