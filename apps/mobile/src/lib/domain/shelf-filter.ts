import type { BottleEntry } from "./bottle-entry";
import type { BottleKind, BottleStatus } from "./bottle-types";
import { countInStatus } from "./status";

export interface ShelfFilter {
  kind?: BottleKind;
  status?: BottleStatus;
}

export function filterEntries(
  entries: readonly BottleEntry[],
  { kind, status }: ShelfFilter,
): readonly BottleEntry[] {
  return entries.filter(
    ({ bottle }) =>
      (!kind || bottle.kind === kind) && (!status || countInStatus(bottle, status) > 0),
  );
}
