import { createTimeSlicer } from "../time-slice";
import type { BottleInput, Identity } from "./bottle";
import { memoizeByReference } from "./memoize";
import { normalizeText } from "./text";
import type { WishlistItemInput } from "./wishlist-item";

export type SearchableRecord = Identity &
  Pick<BottleInput, "notes" | "storageLocation" | "batchCode" | "grapeVarieties"> &
  Pick<WishlistItemInput, "note">;

const PREPARE_BATCH_SIZE = 100;

function normalizeSearchText(text: string): string {
  return normalizeText(text).replaceAll("whisky", "whiskey");
}

const getSearchText = memoizeByReference((record: SearchableRecord) =>
  normalizeSearchText(
    [
      record.producer,
      record.name,
      record.region,
      record.type,
      record.vintage,
      record.notes ?? record.note,
      record.storageLocation,
      record.batchCode,
      record.grapeVarieties,
    ].join(" "),
  ),
);

/** Normalizes the text of `records` ahead of the first keystroke, without blocking the interface. */
export async function prepareSearch(records: readonly SearchableRecord[]): Promise<void> {
  const yieldIfSliceElapsed = createTimeSlicer();
  for (let startIndex = 0; startIndex < records.length; startIndex += PREPARE_BATCH_SIZE) {
    records.slice(startIndex, startIndex + PREPARE_BATCH_SIZE).forEach(getSearchText);
    await yieldIfSliceElapsed();
  }
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(/[\s,.;:!?()"“”/&·–—-]+/).filter((word) => word !== "");
}

export function getQueryWords(query: string): string[] {
  return splitWords(normalizeSearchText(query));
}

const searchTextsByList = new WeakMap<readonly unknown[], readonly string[]>();

/** Cached per immutable list, so that a keystroke scans one array of strings. An item has one record. */
export function listSearchTexts<Item>(
  items: readonly Item[],
  getRecord: (item: Item) => SearchableRecord,
): readonly string[] {
  const searchTexts =
    searchTextsByList.get(items) ?? items.map((item) => getSearchText(getRecord(item)));
  searchTextsByList.set(items, searchTexts);
  return searchTexts;
}

/** The items whose record contains every word of `query`, in their original order. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getRecord: (item: Item) => SearchableRecord,
): readonly Item[] {
  let matches = items;
  for (const word of getQueryWords(query)) {
    const searchTexts = listSearchTexts(matches, getRecord);
    matches = matches.filter((_, index) => searchTexts[index]?.includes(word));
  }
  return matches;
}
