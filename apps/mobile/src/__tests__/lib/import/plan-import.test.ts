import { planImport } from "@/lib/import/plan-import";
import { readSheet } from "@/lib/import/read-sheet";
import { countRecords, createFile, planLines, storePlan, TODAY } from "./import-helpers";

describe("rows", () => {
  test("applies the defaults to absent values", async () => {
    const plan = await planLines(["Producer,Type", "Hollow Creek,whiskey"]);
    expect(plan.bottles).toMatchObject([
      { sizeMl: 750, quantity: 1, status: "sealed", type: "other", source: "manual" },
    ]);
  });

  test("stores quantity 0 as one empty bottle", async () => {
    const plan = await planLines(["Producer;Type;Quantity", "Orso;Rouge;0"]);
    expect(plan.bottles).toMatchObject([{ status: "empty", quantity: 1 }]);
  });

  test.each([
    ["totals row", "Total,,12"],
    ["repeats the column names", "Producer,Type,Price"],
    ["more cells", "Orso,red,12,50"],
    ["no producer", ",red,12"],
  ])("skips a row with the reason %s", async (expectedText, line) => {
    const plan = await planLines(["Producer,Type,Price", line]);
    expect(plan.skippedRows[0]?.reason).toContain(expectedText);
  });

  test("applies the user's column choices", async () => {
    const choices = { fieldsByColumnIndex: { 0: "producer", 2: undefined } };
    const plan = await planLines(["Who,Type,Quantity", "Orso,red,6"], choices);
    expect(plan.bottles).toMatchObject([{ producer: "Orso", quantity: 1 }]);
  });

  test("reports progress up to 1", async () => {
    const sheet = await readSheet(createFile(`Producer,Type\n${"Orso,red\n".repeat(500)}`));
    const fractions: number[] = [];
    const context = { today: TODAY, defaultCurrency: "USD", entries: [], wishlist: [] };
    await planImport(sheet, {}, context, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0, 0.5, 1]);
  });
});

describe("types", () => {
  const GIN_LINES = ["Producer,Type", "Ardbeg,Gin", "Orso,gin"];

  test("infers a whiskey's type from its brand", async () => {
    const plan = await planLines(["Name,Quantity", "Lagavulin 16,1"]);
    expect(plan.bottles[0]?.type).toBe("Scotch single malt");
  });

  test("asks for a wine's color", async () => {
    const plan = await planLines(["Producer,Vintage", "Château Orso,2019"]);
    expect(plan).toMatchObject({ bottles: [], typeQuestions: [{ kind: "wine" }] });
  });

  test("asks once for the rows that share an unknown type", async () => {
    const plan = await planLines(GIN_LINES);
    expect(plan.typeQuestions).toMatchObject([{ label: "Marked “Gin”", rowCount: 2 }]);
  });

  test.each([
    ["other", "bottles"],
    ["skip", "skippedRows"],
  ] as const)("applies the answer %s to every row of a question", async (answer, expectedList) => {
    const key = (await planLines(GIN_LINES)).typeQuestions[0]?.key ?? "";
    const plan = await planLines(GIN_LINES, { typesByQuestionKey: { [key]: answer } });
    expect(plan[expectedList]).toHaveLength(2);
  });
});

describe("repeated imports", () => {
  const LINES = ["Producer,Type,Price,Purchased", "Orso,red,12.50,5/25/2020", "Adler,white,9,"];

  async function planAgain(lines: string[]) {
    return planLines(lines, {}, storePlan(await planLines(LINES)));
  }

  test("adds nothing from a reordered re-save", async () => {
    const plan = await planAgain([
      "TYPE;PRODUCER;PRICE;PURCHASED",
      "White;ADLER;9,00;",
      "red;Orso;12,5;2020-05-25",
    ]);
    expect(countRecords(plan)).toBe(0);
    expect(plan.skippedRows[0]?.reason).toContain("already");
  });

  test("adds only the extra copy of an identical row", async () => {
    expect((await planAgain([...LINES, "Adler,white,9,"])).bottles).toHaveLength(1);
  });

  test("recognizes a row without asking for the date order again", async () => {
    const lines = ["Producer,Type,Purchased", "Orso,red,4/8/2020"];
    const stored = storePlan(await planLines(lines, { dateOrder: "month-first" }));
    expect((await planLines(lines, {}, stored)).skippedRows).toHaveLength(1);
  });
});
