import type { BottleInput } from "@/lib/domain/bottle";
import { findDuplicate, isDistinctProduct, listDifferences } from "@/lib/domain/duplicates";
import { buildBottleInputFixture, buildEntryFixture } from "../../helpers/fixtures";

describe("findDuplicate", () => {
  const identity = { producer: "Château d’Or", name: "Spätlese", vintage: 2019 };
  const entry = buildEntryFixture(identity);

  it.each([
    ["case", "CHÂTEAU D’OR"],
    ["accents", "Chateau d’Or"],
    ["apostrophes", "Château d'Or"],
    ["spaces", " Château   d’Or "],
  ])("matches when the producer differs only in %s", (_difference, producer) => {
    expect(findDuplicate([entry], buildBottleInputFixture({ ...identity, producer }))).toBe(entry);
  });

  it.each<[string, Partial<BottleInput>]>([
    ["the name has an extra word", { name: "Spätlese Feinherb" }],
    ["the name is missing", { name: undefined }],
    ["the producer differs by a letter", { producer: "Château d’Ore" }],
    ["the vintage differs", { vintage: 2020 }],
    ["the vintage is missing", { vintage: undefined }],
  ])("finds nothing when %s", (_condition, changes) => {
    expect(
      findDuplicate([entry], buildBottleInputFixture({ ...identity, ...changes })),
    ).toBeUndefined();
  });

  it("matches when both bottles lack a name and a vintage", () => {
    const unnamedEntry = buildEntryFixture();
    expect(findDuplicate([unnamedEntry], buildBottleInputFixture())).toBe(unnamedEntry);
  });

  it("finds nothing when an edit leaves producer, name and vintage unchanged", () => {
    const entered = buildBottleInputFixture({ ...identity, pricePaid: 40 });
    expect(
      findDuplicate([entry, buildEntryFixture(identity)], entered, entry.bottle),
    ).toBeUndefined();
  });

  it("matches another record when an edit changes the vintage to that record's", () => {
    const editedEntry = buildEntryFixture({ ...identity, vintage: 2018 });
    const entered = buildBottleInputFixture(identity);
    expect(findDuplicate([editedEntry, entry], entered, editedEntry.bottle)).toBe(entry);
  });

  it("prefers the record of the same size when several match", () => {
    const magnumEntry = buildEntryFixture({ ...identity, sizeMl: 1500 });
    expect(findDuplicate([magnumEntry, entry], buildBottleInputFixture(identity))).toBe(entry);
  });
});

describe("differences", () => {
  const existing = buildBottleInputFixture({
    kind: "whiskey",
    proof: 92,
    ageYears: 10,
    pricePaid: 60,
  });

  it.each<[Partial<BottleInput>, string, string, string]>([
    [{ sizeMl: 700 }, "Size", "750 ml", "700 ml"],
    [{ proof: 100 }, "Strength", "92 proof", "100 proof"],
    [{ ageYears: 12 }, "Age", "10 years", "12 years"],
    [{ pricePaid: 70 }, "Price", "$60.00", "$70.00"],
    [{ currency: "EUR", pricePaid: undefined }, "Currency", "USD", "EUR"],
  ])(
    "lists both values when the entered bottle has %j",
    (changes, label, existingValue, enteredValue) => {
      expect(listDifferences(existing, { ...existing, ...changes }, "proof")).toMatchObject([
        { label, existingValue, enteredValue },
      ]);
    },
  );

  it("lists nothing for a field that was left blank", () => {
    expect(listDifferences(existing, { ...existing, proof: undefined }, "proof")).toEqual([]);
  });

  it.each<Partial<BottleInput>>([
    { sizeMl: 700 },
    { proof: 100 },
    { ageYears: 12 },
    { currency: "EUR" },
  ])("is a distinct product when the entered bottle has %j", (changes) => {
    expect(isDistinctProduct(existing, { ...existing, ...changes })).toBe(true);
  });

  it("is the same product when only the price differs", () => {
    expect(isDistinctProduct(existing, { ...existing, pricePaid: 70 })).toBe(false);
  });
});
