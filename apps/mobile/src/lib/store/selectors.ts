import type { BottleEntry } from "../domain/bottle-entry";
import { memoizeByReference } from "../domain/memoize";
import type { CollectionState } from "./collection";
import { EMPTY_SHARD, findEntry, getShardKey } from "./shard";

const listEntries = memoizeByReference(
  (shardsByKey: CollectionState["shardsByKey"]): readonly BottleEntry[] =>
    // This runs after every edit, and `concat` copies in bulk where `flatMap` copies by element.
    EMPTY_SHARD.entries.concat(...Object.values(shardsByKey).map((shard) => shard.entries)),
);

/** Every bottle, in no particular order. The array is the same until a shard changes. */
export function selectEntries(state: CollectionState): readonly BottleEntry[] {
  return listEntries(state.shardsByKey);
}

export function selectEntry(state: CollectionState, bottleId: string): BottleEntry | undefined {
  return findEntry(state.shardsByKey[getShardKey(bottleId)], bottleId);
}

export function selectProducers(state: CollectionState): string[] {
  return [...new Set(selectEntries(state).map(({ bottle }) => bottle.producer))];
}
