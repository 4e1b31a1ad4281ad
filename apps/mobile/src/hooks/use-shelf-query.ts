import { useMemo, useState } from "react";
import { useSettings } from "@/contexts/collection-context";
import { getBottle, type BottleEntry } from "@/lib/domain/bottle-entry";
import { filterEntries, type ShelfFilter } from "@/lib/domain/shelf-filter";
import { sortEntries, type ShelfSort } from "@/lib/domain/shelf-sort";
import { useSearch } from "./use-search";

export type ShelfQuery = ReturnType<typeof useShelfQuery>;

/** Sorts, then filters, then searches, so that a keystroke repeats only the last step. */
export function useShelfQuery(entries: readonly BottleEntry[]) {
  const { defaultCurrency } = useSettings();
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<ShelfFilter>({});
  const [sort, setSort] = useState<ShelfSort>("recent");
  const sortedEntries = useMemo(
    () => sortEntries(entries, sort, defaultCurrency),
    [entries, sort, defaultCurrency],
  );
  const filteredEntries = useMemo(
    () => filterEntries(sortedEntries, filter),
    [sortedEntries, filter],
  );
  const result = useSearch(filteredEntries, searchText, getBottle);

  function clearFilters() {
    setSearchText("");
    setFilter({});
  }

  return { searchText, setSearchText, filter, setFilter, sort, setSort, result, clearFilters };
}
