import { groupBy } from "./group-by";
import { normalizeText } from "./text";

export interface TextGroup<Item> {
  /** Normalized. Empty for the items without text. */
  key: string;
  /** The most frequent spelling. */
  text: string;
  items: Item[];
}

/** Groups spellings that differ only in case, accents or spacing. The largest group comes first. */
export function groupByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string | undefined,
): TextGroup<Item>[] {
  const spellings = [...groupBy(items, (item) => getText(item) ?? "")].sort(
    (left, right) => right[1].length - left[1].length,
  );
  return [...groupBy(spellings, ([text]) => normalizeText(text))]
    .map(([key, variants]) => ({
      key,
      text: variants[0][0],
      items: variants.flatMap(([, variantItems]) => variantItems),
    }))
    .sort((left, right) => right.items.length - left.items.length);
}
