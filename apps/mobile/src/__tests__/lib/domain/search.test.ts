import type { Bottle } from "@/lib/domain/bottle";
import { searchItems } from "@/lib/domain/search";
import { buildBottleFixture } from "../../helpers/fixtures";

const BOTTLES = [
  buildBottleFixture({ producer: "Château Clairmont", type: "rosé", region: "Saint-Émilion" }),
  buildBottleFixture({ producer: "Ridge", name: "Monte Bello", vintage: 2019 }),
  buildBottleFixture({ producer: "Ridgeview", vintage: 2020, notes: "Wedding gift" }),
  buildBottleFixture({
    kind: "whiskey",
    producer: "Blanton’s",
    name: "Straight Whiskey",
    type: "bourbon",
  }),
  buildBottleFixture({
    kind: "whiskey",
    producer: "Port Ardan",
    name: "Malt Whisky",
    region: "Islay",
  }),
];

function searchProducers(query: string, bottles: Bottle[] = BOTTLES) {
  return searchItems(bottles, query, (bottle) => bottle).map(({ producer }) => producer);
}

describe("searchItems", () => {
  it.each([
    ["producer", "ardan", "Port Ardan"],
    ["name", "bello", "Ridge"],
    ["region", "Islay", "Port Ardan"],
    ["type", "bourbon", "Blanton’s"],
    ["vintage", "2020", "Ridgeview"],
    ["notes", "wedding", "Ridgeview"],
  ])("matches the %s when the query is %j", (_field, query, expectedProducer) => {
    expect(searchProducers(query)).toEqual([expectedProducer]);
  });

  it.each([
    ["accents", "chateau", "Château Clairmont"],
    ["case", "CLAIRMONT", "Château Clairmont"],
    ["a missing apostrophe", "blantons", "Blanton’s"],
    ["the apostrophe's shape", "blanton's", "Blanton’s"],
    ["hyphens", "saint emilion", "Château Clairmont"],
    ["word order", "bello monte", "Ridge"],
  ])("ignores %s when the query is %j", (_difference, query, expectedProducer) => {
    expect(searchProducers(query)).toEqual([expectedProducer]);
  });

  it("requires every word when the words are in different fields", () => {
    expect(searchProducers("ridge 2019")).toEqual(["Ridge"]);
  });

  it.each(["whisky", "whiskey"])("matches both spellings when the query is %j", (query) => {
    expect(searchProducers(query)).toEqual(["Blanton’s", "Port Ardan"]);
  });

  it("excludes a similar word when it does not contain the query", () => {
    const bottles = [
      buildBottleFixture({ region: "Islands" }),
      buildBottleFixture({ region: "Italy" }),
    ];
    expect(searchProducers("Islay", bottles)).toEqual([]);
  });

  it("returns every item when the query is blank", () => {
    expect(searchProducers("  ")).toHaveLength(BOTTLES.length);
  });

  it("treats regular expression syntax in the query as text", () => {
    expect(searchProducers("[r]*")).toEqual([]);
  });
});
