import { useDeferredValue, useMemo } from "react";
import { useEntries, useWishlist } from "@/contexts/collection-context";
import { useSearch } from "@/hooks/use-search";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { getQueryWords, type SearchableRecord } from "@/lib/domain/search";
import { sortWishlist, type WishlistItem } from "@/lib/domain/wishlist-item";

type Match = WishlistItem | BottleEntry;

/** A section heading, a wishlist item, or a bottle that the user has or had. */
export type WishlistRow = string | Match;

export function isBottleEntry(match: Match): match is BottleEntry {
  return "bottle" in match;
}

function getRecord(match: Match): SearchableRecord {
  return isBottleEntry(match) ? match.bottle : match;
}

function withHeading(heading: string, matches: Match[]): WishlistRow[] {
  return matches.length > 0 ? [heading, ...matches] : [];
}

/** The wishlist. During a search, its matches and then those of the shelf. */
export function useWishlistRows(query: string): {
  rows: readonly WishlistRow[];
  hasNoMatches: boolean;
} {
  const wishlist = useWishlist();
  const entries = useDeferredValue(useEntries());
  const sortedItems = useMemo(() => sortWishlist(wishlist), [wishlist]);
  const candidates = useMemo(() => [...sortedItems, ...entries], [sortedItems, entries]);
  const { items, matchKind, appliedQuery } = useSearch(candidates, query, getRecord);
  if (getQueryWords(appliedQuery).length === 0) return { rows: sortedItems, hasNoMatches: false };

  const prefix = matchKind === "close" ? "Close matches · " : "";
  const rows = [
    ...withHeading(
      `${prefix}On your wishlist`,
      items.filter((match) => !isBottleEntry(match)),
    ),
    ...withHeading(`${prefix}You have or had`, items.filter(isBottleEntry)),
  ];
  return { rows, hasNoMatches: matchKind === "none" };
}
