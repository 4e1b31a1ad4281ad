import { findCloseMatches } from "@/lib/domain/close-matches";
import { buildBottleFixture } from "../../helpers/fixtures";

const BOTTLES = [
  buildBottleFixture({ kind: "whiskey", producer: "Lagavulin", region: "Islay" }),
  buildBottleFixture({ producer: "Château Margaux", vintage: 2015 }),
  buildBottleFixture({ producer: "Château Palmer", vintage: 2019 }),
];

function findProducers(query: string) {
  return findCloseMatches(BOTTLES, query, (bottle) => bottle).map(({ producer }) => producer);
}

describe("findCloseMatches", () => {
  it("finds a producer when one letter is wrong", () => {
    expect(findProducers("lagavulen")).toEqual(["Lagavulin"]);
  });

  it("still requires the correct words when another word is misspelled", () => {
    expect(findProducers("chateu palmer")).toEqual(["Château Palmer"]);
  });

  it("finds nothing when the query resembles no word", () => {
    expect(findProducers("zinfandel")).toEqual([]);
  });

  it("corrects no word of three letters", () => {
    expect(findProducers("rex")).toEqual([]);
  });
});
