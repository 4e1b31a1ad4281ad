import type { BottleInput, Identity } from "./bottle";
import { memoizeByReference } from "./memoize";
import { normalizeText } from "./text";
import type { WishlistItemInput } from "./wishlist-item";

export type SearchableRecord = Identity &
  Pick<BottleInput, "notes" | "storageLocation" | "batchCode" | "grapeVarieties"> &
  Pick<WishlistItemInput, "note">;

function normalizeSearchText(text: string): string {
  return normalizeText(text).replaceAll("whisky", "whiskey");
}

export const getSearchText = memoizeByReference((record: SearchableRecord) =>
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

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(/[\s,.;:!?()"“”/&·–—-]+/).filter((word) => word !== "");
}

export function getQueryWords(query: string): string[] {
  return splitWords(normalizeSearchText(query));
}

/** The items whose record contains every word of `query`, in their original order. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getRecord: (item: Item) => SearchableRecord,
): readonly Item[] {
  let matches = items;
  for (const word of getQueryWords(query)) {
    matches = matches.filter((item) => getSearchText(getRecord(item)).includes(word));
  }
  return matches;
}
