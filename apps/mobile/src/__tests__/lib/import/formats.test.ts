import { countRecords, planLines, storePlan } from "./import-helpers";

describe("CellarTracker", () => {
  const HEADER = "iWine,Vintage,Wine,Producer,Type,Locale,Quantity,Pending,Price,Value";

  test("maps a wine without its placeholders or its market value", async () => {
    const plan = await planLines([
      HEADER,
      '1,1001,Verlet Brut,Verlet,White - Sparkling,"France, Champagne",2,0,0,55',
    ]);
    expect(plan.bottles).toMatchObject([
      {
        name: "Brut",
        vintage: undefined,
        type: "sparkling",
        region: "Champagne",
        pricePaid: undefined,
      },
    ]);
  });

  test("reports pending bottles without importing them", async () => {
    const plan = await planLines([HEADER, "1,2019,Orso,Orso,Red,Italy,0,3,0,0"]);
    expect(plan).toMatchObject({
      bottles: [],
      skippedRows: [{ reason: expect.stringContaining("3 pending") }],
    });
  });

  test("asks about a spirit that is not named as a whiskey", async () => {
    const plan = await planLines([
      HEADER,
      "1,1995,Orso Pinot Noir Brandy,Orso,Spirits,USA,1,0,0,0",
    ]);
    expect(plan.typeQuestions).toMatchObject([{ label: "Marked “Spirits”" }]);
  });

  test("warns about a file of exactly one page", async () => {
    const plan = await planLines([
      HEADER,
      ...Array<string>(25).fill("1,2019,Orso,Orso,Red,Italy,1,0,0,0"),
    ]);
    expect(plan.notices).toEqual([expect.stringContaining("25 rows")]);
  });

  test("groups per-bottle rows by state", async () => {
    const plan = await planLines([
      "BottleState,iWine,Vintage,Wine,Type,ConsumptionDate",
      "1,1,2019,Orso,Red,",
      "0,1,2019,Orso,Red,5/21/2020",
      "1,1,2019,Orso,Red,",
    ]);
    expect(plan.bottles).toMatchObject([
      { status: "sealed", quantity: 2 },
      { status: "empty", finishedDates: ["2020-05-21"] },
    ]);
  });

  test("imports notes as tastings of one bottle", async () => {
    const plan = await planLines([
      "iNote,iWine,Type,Vintage,Wine,Producer,TastingDate,Name,Rating,TastingNotes",
      "1,1,Red,2019,Orso,Orso,5/21/2020,handle,93,Tar &amp; roses",
      "2,1,Red,2019,Orso,Orso,6/1/2021,handle,85,",
    ]);
    expect(plan.bottles).toMatchObject([
      { tastings: [{ rating: 4.5, notes: "Tar & roses\nScore: 93/100" }, { date: "2021-06-01" }] },
    ]);
  });
});

describe("Vivino", () => {
  const CELLAR = [
    "Winery,Wine name,Vintage,Wine type,Link to wine,User cellar count",
    "Orso,Rosso,2021,Red Wine,u1,6",
  ];
  const HEADER = "Winery,Wine name,Vintage,Scan/Review Location,Your rating,Wine type,Link to wine";
  const HISTORY = [HEADER, "Orso,Rosso,2021,1 Sample Road,4.2,Red Wine,u1"];

  test("imports a rated scan as an empty bottle with a tasting", async () => {
    expect((await planLines(HISTORY)).bottles).toMatchObject([
      { status: "empty", tastings: [{ rating: 4 }] },
    ]);
  });

  test("discards the scan location", async () => {
    expect(JSON.stringify((await planLines(HISTORY)).bottles)).not.toContain("Sample Road");
  });

  test("skips an unrated scan", async () => {
    expect((await planLines([HEADER, "Orso,Rosso,2021,,,Red Wine,u1"])).skippedRows).toHaveLength(
      1,
    );
  });

  test("adds a rating to the bottle on the shelf", async () => {
    const stored = storePlan(await planLines(CELLAR));
    expect(await planLines(HISTORY, {}, stored)).toMatchObject({
      bottles: [],
      addedTastings: [{ bottleId: stored.entries[0]?.bottle.id }],
    });
  });

  test("recognizes an undated rating on a later day", async () => {
    const stored = storePlan(await planLines(HISTORY));
    expect(countRecords(await planLines(HISTORY, {}, { ...stored, today: "2026-09-01" }))).toBe(0);
  });

  test("imports a wishlisted wine as a wishlist item", async () => {
    const plan = await planLines([
      `${HEADER},Wishlisted date`,
      "Orso,Rosso,2021,,,Red Wine,u1,2025-03-19 20:37:05",
    ]);
    expect(plan).toMatchObject({ bottles: [], wishlistItems: [{ producer: "Orso" }] });
  });
});

test("InVintory: imports the purchase price in the header's currency", async () => {
  const plan = await planLines([
    "Cellar or Fridge Name,Wine Name,Wine Type,Producer,Average Market Price (EUR),Average Purchase Price (EUR)",
    "Garage,Orso Rosato,rose,Orso,47.01,20",
  ]);
  expect(plan.bottles).toMatchObject([
    { name: "Rosato", type: "rosé", pricePaid: 20, currency: "EUR" },
  ]);
});

describe("Whiskybase", () => {
  const HEADER = "ID,Sammlungs-ID,Marke,Name,Abfüllserie,Status,Größe,Stärke,Einheit";
  const createLines = (statuses: string[]) => [
    HEADER,
    ...statuses.map(
      (status, index) => `1,${101 + index},Port Ardan,Malt,,${status},700,46.00,%vol`,
    ),
  ];

  test("merges sealed bottles and keeps open ones apart", async () => {
    const plan = await planLines(createLines(["closed", "open", "closed", "open"]));
    expect(plan.bottles.map(({ status, quantity }) => `${quantity} ${status}`)).toEqual([
      "2 sealed",
      "1 open",
      "1 open",
    ]);
  });

  test("adds only the new bottle of a merged record", async () => {
    const stored = storePlan(await planLines(createLines(["closed", "closed"])));
    const plan = await planLines(createLines(["closed", "open", "closed"]), {}, stored);
    expect(plan.bottles).toMatchObject([{ status: "sealed", quantity: 1 }]);
  });

  test.each([
    ["46.00,%vol", 92],
    ["123.20,proof", 123.2],
  ])("converts the strength %s", async (cells, expectedProof) => {
    const plan = await planLines([HEADER, `1,1,Port Ardan,Malt,,closed,700,${cells}`]);
    expect(plan.bottles[0]?.proof).toBe(expectedProof);
  });

  test("stores 48 ml as 50 ml with a note", async () => {
    const plan = await planLines([HEADER, "1,1,Port Ardan,Malt,,closed,48,46,%vol"]);
    expect(plan.bottles).toMatchObject([{ sizeMl: 50, notes: "Bottle size: 48 ml" }]);
  });
});
