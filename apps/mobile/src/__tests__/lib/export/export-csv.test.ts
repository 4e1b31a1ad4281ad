import Papa from "papaparse";
import { exportCsv } from "@/lib/export/export-csv";
import { buildEntryFixtures, buildWishlistItemFixture } from "../../helpers/fixtures";
import { countRecords, planLines, storePlan } from "../import/import-helpers";

async function exportBatchCell(batchCode: string): Promise<string | undefined> {
  const entries = buildEntryFixtures({ kind: "whiskey", batchCode });
  const csv = await exportCsv("bottles", { entries, wishlist: [] });
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0]?.Batch;
}

function buildSource() {
  return {
    entries: buildEntryFixtures(
      { sizeMl: 750, tastings: [{ rating: 3 }] },
      { sizeMl: 1500, tastings: [{ rating: 5 }] },
    ),
    wishlist: [buildWishlistItemFixture()],
  };
}

test("starts with a byte order mark", async () => {
  expect(await exportCsv("wishlist", buildSource())).toMatch(/^\ufeffProducer,/);
});

test.each(["=1+1", "+a", "-a", "@a", "'a", "014", "1/2", "1E5", "MAR1"])(
  "escapes %s",
  async (text) => {
    expect(await exportBatchCell(text)).toBe(`'${text}`);
  },
);

test("does not escape ordinary text", async () => {
  expect(await exportBatchCell("25C")).toBe("25C");
});

test.each(["bottles", "tastings", "wishlist"] as const)(
  "importing %s into their own collection adds nothing",
  async (table) => {
    const source = buildSource();
    expect(countRecords(await planLines(await exportCsv(table, source), {}, source))).toBe(0);
  },
);

test("tastings rejoin the right one of two bottles with the same name", async () => {
  const source = buildSource();
  const stored = storePlan(await planLines(await exportCsv("bottles", source)));
  const plan = await planLines(await exportCsv("tastings", source), {}, stored);
  expect(plan.addedTastings).toMatchObject([
    { bottleId: stored.entries[0]?.bottle.id, tasting: { rating: 3 } },
    { bottleId: stored.entries[1]?.bottle.id, tasting: { rating: 5 } },
  ]);
});

test("bottles imported after their tastings are not duplicated", async () => {
  const source = buildSource();
  const stored = storePlan(await planLines(await exportCsv("tastings", source)));
  expect(countRecords(await planLines(await exportCsv("bottles", source), {}, stored))).toBe(0);
});
