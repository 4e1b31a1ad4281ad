import { z } from "zod";
import { bottleEntrySchema, type BottleEntry } from "../domain/bottle-entry";

/** One stored value: the bottles whose ids start with the same two hex digits. */
export const shardSchema = z.object({
  entries: z.array(bottleEntrySchema),
});

export type Shard = z.infer<typeof shardSchema>;

export const EMPTY_SHARD: Shard = { entries: [] };

const SHARD_KEY_PREFIX = "collection/";

export const SHARD_KEYS = Array.from(
  { length: 256 },
  (_, shardIndex) => SHARD_KEY_PREFIX + shardIndex.toString(16).padStart(2, "0"),
);

export function getShardKey(bottleId: string): string {
  return SHARD_KEY_PREFIX + bottleId.slice(0, 2);
}

export function findEntry(shard: Shard | undefined, bottleId: string): BottleEntry | undefined {
  return shard?.entries.find((entry) => entry.bottle.id === bottleId);
}

/** Adds, replaces or (with `entry` undefined) removes one entry. Throws if it could not be loaded again. */
export function setEntry(shard: Shard, bottleId: string, entry: BottleEntry | undefined): Shard {
  if (entry) bottleEntrySchema.parse(entry);
  const entries = [...shard.entries];
  const index = entries.findIndex(({ bottle }) => bottle.id === bottleId);
  entries.splice(index === -1 ? entries.length : index, 1, ...(entry ? [entry] : []));
  return { ...shard, entries };
}
