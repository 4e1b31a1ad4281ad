import { useDeferredValue, useEffect, useMemo } from "react";
import { findCloseMatches } from "@/lib/domain/close-matches";
import { prepareSearch, searchItems, type SearchableRecord } from "@/lib/domain/search";
import { useDebouncedValue } from "./use-debounced-value";

const TYPING_PAUSE_MS = 200;
/** One screenful. With more, each keystroke would mount a whole window of new rows. */
const TYPING_RESULT_COUNT = 8;
/** Long enough for the first rows to be drawn. */
const PREPARE_DELAY_MS = 300;

export interface SearchResult<Item> {
  items: readonly Item[];
  /** "pending" while nothing matches exactly and the user is still typing. */
  matchKind: "exact" | "close" | "pending" | "none";
  /** The query that `items` answer, which lags behind fast typing. */
  appliedQuery: string;
}

/** Exact matches on every keystroke, and close matches once typing pauses on a query without any. */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  getRecord: (item: Item) => SearchableRecord,
): SearchResult<Item> {
  useEffect(() => {
    const timer = setTimeout(() => void prepareSearch(items.map(getRecord)), PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [items, getRecord]);

  const appliedQuery = useDeferredValue(query);
  const hasTypingPaused = useDebouncedValue(appliedQuery, TYPING_PAUSE_MS) === appliedQuery;
  const exactMatches = useMemo(
    () => searchItems(items, appliedQuery, getRecord),
    [items, appliedQuery, getRecord],
  );
  const needsCloseMatches = exactMatches.length === 0 && hasTypingPaused;
  const closeMatches = useMemo(
    () => (needsCloseMatches ? findCloseMatches(items, appliedQuery, getRecord) : undefined),
    [needsCloseMatches, items, appliedQuery, getRecord],
  );
  if (exactMatches.length > 0) {
    const shownMatches = hasTypingPaused
      ? exactMatches
      : exactMatches.slice(0, TYPING_RESULT_COUNT);
    return { items: shownMatches, matchKind: "exact", appliedQuery };
  }
  if (!closeMatches) return { items: exactMatches, matchKind: "pending", appliedQuery };
  return {
    items: closeMatches,
    matchKind: closeMatches.length > 0 ? "close" : "none",
    appliedQuery,
  };
}
