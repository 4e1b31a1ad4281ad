import { useDeferredValue, useMemo } from "react";
import { findCloseMatches } from "@/lib/domain/close-matches";
import { searchItems, type SearchableRecord } from "@/lib/domain/search";
import { useDebouncedValue } from "./use-debounced-value";

const CLOSE_MATCH_DELAY_MS = 200;

export interface SearchResult<Item> {
  items: readonly Item[];
  /** "pending" while nothing matches exactly and the user is still typing. */
  matchKind: "exact" | "close" | "pending" | "none";
}

/** Exact matches on every keystroke, and close matches once typing pauses on a query without any. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  getRecord: (item: Item) => SearchableRecord,
): SearchResult<Item> {
  const deferredQuery = useDeferredValue(query);
  const hasTypingPaused = useDebouncedValue(deferredQuery, CLOSE_MATCH_DELAY_MS) === deferredQuery;
  const exactMatches = useMemo(
    () => searchItems(items, deferredQuery, getRecord),
    [items, deferredQuery, getRecord],
  );
  const needsCloseMatches = exactMatches.length === 0 && hasTypingPaused;
  const closeMatches = useMemo(
    () => (needsCloseMatches ? findCloseMatches(items, deferredQuery, getRecord) : undefined),
    [needsCloseMatches, items, deferredQuery, getRecord],
  );
  if (exactMatches.length > 0) return { items: exactMatches, matchKind: "exact" };
  if (!closeMatches) return { items: exactMatches, matchKind: "pending" };
  return { items: closeMatches, matchKind: closeMatches.length > 0 ? "close" : "none" };
}
