import * as fc from "fast-check";
import type { BottleInput } from "@/lib/domain/bottle";
import { getMergeRefusal, listMergeLosses, mergeDuplicate } from "@/lib/domain/merge-duplicate";
import { summarizeShelf } from "@/lib/domain/shelf-summary";
import {
  buildBottleFixture,
  buildBottleInputFixture,
  buildEntryFixture,
} from "../../helpers/fixtures";

type Fields = Partial<BottleInput>;

function mergeBottles(existing: Fields, entered: Fields) {
  return mergeDuplicate(buildBottleFixture(existing), buildBottleInputFixture(entered));
}

describe("mergeDuplicate", () => {
  it("adds the entered quantity and stays open when the match is open", () => {
    expect(mergeBottles({ status: "open", quantity: 2 }, { quantity: 3 })).toMatchObject({
      status: "open",
      quantity: 5,
    });
  });

  it("becomes sealed with the entered quantity when the match is empty", () => {
    expect(mergeBottles({ status: "empty", quantity: 2 }, { quantity: 3 })).toMatchObject({
      status: "sealed",
      quantity: 3,
    });
  });

  it("averages to 35 when 6 at 40 are added to 6 at 30", () => {
    expect(
      mergeBottles({ quantity: 6, pricePaid: 30 }, { quantity: 6, pricePaid: 40 }),
    ).toMatchObject({ quantity: 12, pricePaid: 35 });
  });

  it("preserves the total paid for any prices in one currency", () => {
    const purchaseArbitrary = fc.record({
      cents: fc.nat(100_000),
      quantity: fc.integer({ min: 1, max: 4999 }),
    });
    fc.assert(
      fc.property(purchaseArbitrary, purchaseArbitrary, (first, second) => {
        const merged = mergeBottles(
          { pricePaid: first.cents / 100, quantity: first.quantity },
          { pricePaid: second.cents / 100, quantity: second.quantity },
        );
        const expectedCents = first.cents * first.quantity + second.cents * second.quantity;
        const { totalsPaid } = summarizeShelf([buildEntryFixture(merged)], "USD");
        expect(totalsPaid[0]?.amount).toBe(expectedCents / 100);
      }),
      { seed: 1 },
    );
  });

  it("keeps the existing price when the currencies differ", () => {
    expect(mergeBottles({ pricePaid: 30 }, { pricePaid: 40, currency: "EUR" })).toMatchObject({
      pricePaid: 30,
      currency: "USD",
    });
  });

  it("keeps the existing price when none is entered", () => {
    expect(mergeBottles({ pricePaid: 30 }, {}).pricePaid).toBe(30);
  });

  it("takes the entered price and currency when the match has no price", () => {
    expect(mergeBottles({}, { pricePaid: 40, currency: "EUR" })).toMatchObject({
      pricePaid: 40,
      currency: "EUR",
    });
  });

  it("appends the entered notes when they differ", () => {
    expect(mergeBottles({ notes: "Gift" }, { notes: "Auction" }).notes).toBe("Gift\n\nAuction");
  });

  it("keeps one copy of the notes when they are equal", () => {
    expect(mergeBottles({ notes: "Gift" }, { notes: "Gift" }).notes).toBe("Gift");
  });

  it("fills the region when the match has none", () => {
    expect(mergeBottles({}, { region: "Rioja" }).region).toBe("Rioja");
  });

  it("drops the entered proof when the match is a wine", () => {
    expect(mergeBottles({}, { kind: "whiskey", proof: 92 })).not.toHaveProperty("proof");
  });
});

describe("getMergeRefusal", () => {
  function getRefusal(existing: Fields, entered: Fields) {
    return getMergeRefusal(buildBottleFixture(existing), buildBottleInputFixture(entered));
  }

  it("allows a merged quantity of 9,999", () => {
    expect(getRefusal({ quantity: 9998 }, { quantity: 1 })).toBeUndefined();
  });

  it("refuses a merged quantity of 10,000", () => {
    expect(getRefusal({ quantity: 9999 }, { quantity: 1 })).toContain("9,999 bottles");
  });

  it("refuses when the merged notes exceed 10,000 characters", () => {
    expect(getRefusal({ notes: "a".repeat(10_000) }, { notes: "b" })).toContain(
      "10,000 characters",
    );
  });
});

describe("listMergeLosses", () => {
  const fields: Fields = { kind: "whiskey", proof: 92, pricePaid: 60, region: "Islay" };
  const { bottle: existing } = buildEntryFixture({ ...fields, photoCount: 3 });

  it.each<[Fields, string[]]>([
    [{ pricePaid: 70 }, []],
    [{ ageYears: 10 }, []],
    [{ sizeMl: 700 }, ["size (700 ml)"]],
    [{ proof: 100 }, ["strength (100 proof)"]],
    [{ currency: "EUR" }, ["currency (EUR)", "price (€60.00)"]],
    [{ status: "open" }, ["status (open)"]],
  ])("for an entered %j lists %j", (changes, expectedLosses) => {
    const entered = buildBottleInputFixture({ ...fields, ...changes });
    expect(listMergeLosses(existing, entered, 0, "proof")).toEqual(expectedLosses);
  });

  it("lists the photos past the limit when 3 are added to 3", () => {
    expect(listMergeLosses(existing, buildBottleInputFixture(fields), 3, "proof")).toEqual([
      "2 photos past the limit of 4",
    ]);
  });

  it("lists the entered region when the match has another", () => {
    const entered = buildBottleInputFixture({ ...fields, region: "Speyside" });
    expect(listMergeLosses(existing, entered, 0, "proof")).toEqual([
      expect.stringContaining("region"),
    ]);
  });
});
