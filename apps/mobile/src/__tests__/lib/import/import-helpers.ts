import type { ImportChoices, ImportContext, ImportPlan } from "@/lib/import/import-types";
import { planImport } from "@/lib/import/plan-import";
import { readSheet, type SheetFile } from "@/lib/import/read-sheet";
import { buildEntryFixture, buildWishlistItemFixture } from "../../helpers/fixtures";

export const TODAY = "2026-03-15";

export function createFile(content: string | Uint8Array): SheetFile {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  return {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

export async function planLines(
  lines: string | string[],
  choices: ImportChoices = {},
  context: Partial<ImportContext> = {},
): Promise<ImportPlan> {
  const sheet = await readSheet(createFile([lines].flat().join("\n")));
  const defaults = { today: TODAY, defaultCurrency: "USD", entries: [], wishlist: [] };
  return planImport(sheet, choices, { ...defaults, ...context });
}

/** Plans one red wine that has `text` in a column named `header`. */
export async function planCell(header: string, text: string) {
  const plan = await planLines([`Producer\tType\t${header}`, `Orso\tred\t${text}`]);
  return { bottle: plan.bottles[0], reason: plan.adjustedRows[0]?.reason };
}

/** The collection after `plan` has been stored in an empty one. */
export function storePlan(plan: ImportPlan): Pick<ImportContext, "entries" | "wishlist"> {
  return {
    entries: plan.bottles.map((bottle) => buildEntryFixture(bottle)),
    wishlist: plan.wishlistItems.map((item) => buildWishlistItemFixture(item)),
  };
}

export function countRecords(plan: ImportPlan): number {
  return plan.bottles.length + plan.addedTastings.length + plan.wishlistItems.length;
}
