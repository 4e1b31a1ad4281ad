import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { getToday } from "../../apps/mobile/src/lib/domain/calendar-date";
import { ImportRefusal } from "../../apps/mobile/src/lib/import/import-types";
import { planImport } from "../../apps/mobile/src/lib/import/plan-import";
import { readSheet } from "../../apps/mobile/src/lib/import/read-sheet";

const OMITTED_KEYS = new Set(["importRowKey", "createdAt", "updatedAt"]);

async function previewImport(filePath: string): Promise<string> {
  const sheet = await readSheet({
    byteCount: (await stat(filePath)).size,
    readBytes: async (offset, byteCount) =>
      (await readFile(filePath)).subarray(offset, offset + byteCount),
  });
  const context = { today: getToday(), defaultCurrency: "USD", entries: [], wishlist: [] };
  const plan = await planImport(sheet, {}, context);
  for (const notice of plan.notices) console.error(notice);
  for (const { rowNumber, reason } of plan.adjustedRows)
    console.error(`Row ${rowNumber}: ${reason}`);
  const { bottles, wishlistItems, skippedRows, unresolvedRows } = plan;
  return JSON.stringify(
    { bottles, wishlistItems, skippedRows, unresolvedRows },
    (key, value: unknown) => (OMITTED_KEYS.has(key) ? undefined : value),
    2,
  );
}

async function main(): Promise<void> {
  const [fileArgument] = process.argv.slice(2);
  if (!fileArgument) throw new ImportRefusal("Usage: npm run --silent import:preview -- FILE");
  // npm runs a script in the package's directory, and puts the caller's in INIT_CWD.
  console.log(await previewImport(path.resolve(process.env.INIT_CWD ?? ".", fileArgument)));
}

main().catch((error: unknown) => {
  console.error(error instanceof ImportRefusal ? error.message : error);
  process.exitCode = 1;
});
