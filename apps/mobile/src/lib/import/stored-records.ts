import { createTimeSlicer } from "../time-slice";
import type { ImportContext } from "./import-types";
import { getTitleKey, type Draft } from "./read-draft";
import { listRowKeys } from "./row-keys";

export interface StoredRecords {
  /** Of bottles, tastings and wishlist items. */
  rowKeys: Set<string>;
  bottleIdsByRowKey: Map<string, string>;
  bottleIdsByTitleKey: Map<string, string>;
}

export async function indexStoredRecords(context: ImportContext): Promise<StoredRecords> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const rowKeys = new Set(context.wishlist.flatMap(listRowKeys));
  const bottleIdsByRowKey = new Map<string, string>();
  const bottleIdsByTitleKey = new Map<string, string>();
  for (const { bottle, tastings } of context.entries) {
    for (const key of [bottle, ...tastings].flatMap(listRowKeys)) rowKeys.add(key);
    for (const key of listRowKeys(bottle)) bottleIdsByRowKey.set(key, bottle.id);
    const titleKey = getTitleKey(bottle);
    if (bottle.status !== "empty" || !bottleIdsByTitleKey.has(titleKey)) {
      bottleIdsByTitleKey.set(titleKey, bottle.id);
    }
    await yieldIfSliceElapsed();
  }
  return { rowKeys, bottleIdsByRowKey, bottleIdsByTitleKey };
}

/** The id of the stored bottle that `draft` is about. */
export function findStoredBottleId(draft: Draft, stored: StoredRecords): string | undefined {
  const bottleId = stored.bottleIdsByRowKey.get(draft.recordKey);
  if (bottleId !== undefined || draft.role !== "history") return bottleId;
  return stored.bottleIdsByTitleKey.get(getTitleKey(draft.identity));
}

export function isAlreadyStored(draft: Draft, stored: StoredRecords): boolean {
  const hasRecord = stored.rowKeys.has(draft.recordKey);
  if (!draft.tasting) return hasRecord;
  const hasTasting = stored.rowKeys.has(draft.tasting.importRowKey);
  return hasTasting && (hasRecord || draft.role === "history");
}
