import type { BottleEntry } from "./bottle-entry";
import type { BottleKind, BottleStatus } from "./bottle-types";
import { groupByText } from "./group-by-text";
import { countInStatus } from "./status";
import { normalizeText } from "./text";

export interface ShelfFilter {
  kind?: BottleKind;
  status?: BottleStatus;
  storageLocation?: string;
}

function filterByLocation(
  entries: readonly BottleEntry[],
  storageLocation: string,
): readonly BottleEntry[] {
  const key = normalizeText(storageLocation);
  const group = groupByText(entries, ({ bottle }) => bottle.storageLocation).find(
    (candidate) => candidate.key === key,
  );
  const members = new Set(group?.items);
  return entries.filter((entry) => members.has(entry));
}

export function filterEntries(
  entries: readonly BottleEntry[],
  { kind, status, storageLocation }: ShelfFilter,
): readonly BottleEntry[] {
  if (!kind && !status && !storageLocation) return entries;
  const matches = entries.filter(
    ({ bottle }) =>
      (!kind || bottle.kind === kind) && (!status || countInStatus(bottle, status) > 0),
  );
  return storageLocation ? filterByLocation(matches, storageLocation) : matches;
}
