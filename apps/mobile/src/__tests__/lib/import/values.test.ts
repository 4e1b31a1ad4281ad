import { planCell, planLines } from "./import-helpers";

async function planColumn(header: string, texts: string[], choices = {}) {
  const rows = texts.map((text, index) => `Winery ${index}\tred\t${text}`);
  return planLines([`Producer\tType\t${header}`, ...rows], choices);
}

describe("prices", () => {
  test.each([
    ["12,50", 12.5, "USD"],
    ["1.234,56", 1234.56, "USD"],
    ["1 234,56", 1234.56, "USD"],
    ["$1,234.56", 1234.56, "USD"],
    ["€32", 32, "EUR"],
    ["SEK 899", 899, "SEK"],
  ])("parses %s", async (text, pricePaid, currency) => {
    expect((await planCell("Price", text)).bottle).toMatchObject({ pricePaid, currency });
  });

  test("takes the currency from the header", async () => {
    expect((await planCell("Price (CAD)", "$20")).bottle?.currency).toBe("CAD");
  });

  test.each([
    ["12,50", 1234],
    ["12.50", 1.234],
  ])("settles 1.234 when the file also has %s", async (otherText, expectedPrice) => {
    const plan = await planColumn("Price", ["1.234", otherText]);
    expect(plan.bottles[0]?.pricePaid).toBe(expectedPrice);
    expect(plan.adjustedRows).toEqual([]);
  });

  test("reports 1.234 when no other value settles it", async () => {
    expect((await planCell("Price", "1.234")).reason).toContain("thousands or decimals");
  });

  test.each(["Value", "MSRP", "market_price", "Price (est)"])(
    "ignores the column %s",
    async (header) => {
      expect((await planCell(header, "80")).bottle?.pricePaid).toBeUndefined();
    },
  );
});

test.each([
  ["Size", "75cl", 750],
  ["Size", "0,75 L", 750],
  ["Size", "1.5L", 1500],
  ["Size", "1,500 ml", 1500],
  ["Size", "Magnum", 1500],
  ["Format_cl", "37.5", 375],
])("parses the %s %s", async (header, text, expectedSizeMl) => {
  expect((await planCell(header, text)).bottle?.sizeMl).toBe(expectedSizeMl);
});

describe("dates", () => {
  test.each(["2020-04-08", "8 Apr 2020", "April 8, 2020", "8. April 2020", "43929"])(
    "parses %s",
    async (text) => {
      expect((await planCell("Purchase date", text)).bottle?.purchaseDate).toBe("2020-04-08");
    },
  );

  test("applies the order that one value proves to the whole file", async () => {
    const plan = await planColumn("Purchased", ["4/8/2020", "25/5/2020"]);
    expect(plan.bottles[0]?.purchaseDate).toBe("2020-08-04");
  });

  test("leaves a row unresolved while the order is unknown", async () => {
    const plan = await planColumn("Purchased", ["4/8/2020"]);
    expect(plan).toMatchObject({
      bottles: [],
      unresolvedRows: [{ rowNumber: 2 }],
      ambiguousDateExample: "4/8/2020",
    });
  });

  test("applies the chosen order", async () => {
    const plan = await planColumn("Purchased", ["4/8/2020"], { dateOrder: "month-first" });
    expect(plan.bottles[0]?.purchaseDate).toBe("2020-04-08");
  });
});

test.each([
  ["97", 5],
  ["92", 4],
  ["59", 1],
  ["3.7", 3.5],
  ["8/10", 4],
  ["★★★", 3],
])("converts the rating %s to %d stars", async (text, expectedRating) => {
  const plan = await planLines(["Producer,Type,Status,Rating", `Orso,red,empty,${text}`]);
  expect(plan.bottles[0]?.tastings[0]?.rating).toBe(expectedRating);
});

test.each([
  ["Price", "a gift"],
  ["Price", "-5"],
  ["Vintage", "2091"],
  ["Quantity", "2.5"],
  ["Size", "big"],
  ["Purchase date", "2020-02-31"],
  ["Status", "lent"],
  ["Drink window", "2030–2020"],
  ["Proof", "90"],
  ["Region", "x".repeat(201)],
])("reports a bad %s and keeps its text in the notes", async (header, text) => {
  const { bottle, reason } = await planCell(header, text);
  expect(bottle?.notes).toContain(text);
  expect(reason).toContain("kept in the notes");
});
