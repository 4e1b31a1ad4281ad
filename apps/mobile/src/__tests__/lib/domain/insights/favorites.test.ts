import { rankByRating } from "@/lib/domain/insights/favorites";
import { buildEntryFixtures } from "../../../helpers/fixtures";

it("ranks regions by the average over all of their tastings", () => {
  const entries = buildEntryFixtures(
    { region: "Rioja", tastings: [{ rating: 5 }] },
    { region: "Rioja", tastings: [{ rating: 3 }, { rating: 3 }] },
    { region: "Mosel", tastings: [{ rating: 4 }] },
  );

  expect(rankByRating(entries, "region")).toMatchObject([
    { label: "Mosel", value: 4 },
    { label: "Rioja", value: 3.7 },
  ]);
});

it("omits unrated bottles and bottles without a region", () => {
  expect(
    rankByRating(buildEntryFixtures({ region: "Rioja" }, { tastings: [{}] }), "region"),
  ).toEqual([]);
});

it("puts the type with more tastings first between equal averages", () => {
  const entries = buildEntryFixtures({ tastings: [{}] }, { type: "white", tastings: [{}, {}] });

  expect(rankByRating(entries, "type").map(({ label }) => label)).toEqual(["White", "Red"]);
});
