import { MAX_NOTE_LENGTH, MAX_QUANTITY } from "../domain/field-schemas";
import { createTimeSlicer } from "../time-slice";
import type { PlannedBottle } from "./import-types";
import { joinRowKeys } from "./row-keys";

interface BottleGroup {
  bottles: [PlannedBottle, ...PlannedBottle[]];
  quantity: number;
  noteLines: Set<string>;
  /** Including one separator a line. */
  noteLength: number;
}

/** The fields in which two bottles of one record may differ. */
const PER_BOTTLE_FIELDS = {
  quantity: undefined,
  notes: undefined,
  finishedDates: undefined,
  tastings: undefined,
  importRowKey: undefined,
  createdAt: undefined,
};

/** False when the record cannot hold `bottle`. A record has at most one open bottle. */
function addToGroup(group: BottleGroup, bottle: PlannedBottle): boolean {
  const newLines = (bottle.notes?.split("\n") ?? []).filter((line) => !group.noteLines.has(line));
  const noteLength = newLines.reduce((length, line) => length + line.length + 1, group.noteLength);
  const quantity = group.quantity + bottle.quantity;
  if (bottle.status === "open" || quantity > MAX_QUANTITY || noteLength > MAX_NOTE_LENGTH)
    return false;
  group.bottles.push(bottle);
  for (const line of newLines) group.noteLines.add(line);
  Object.assign(group, { quantity, noteLength });
  return true;
}

function createGroup(bottle: PlannedBottle): BottleGroup {
  return {
    bottles: [bottle],
    quantity: bottle.quantity,
    noteLines: new Set(bottle.notes?.split("\n")),
    noteLength: (bottle.notes?.length ?? 0) + 1,
  };
}

function mergeGroup({ bottles, quantity, noteLines }: BottleGroup): PlannedBottle {
  if (bottles.length === 1) return bottles[0];
  const finishedDates = bottles.flatMap((bottle) => bottle.finishedDates ?? []).sort();
  return {
    ...bottles[0],
    quantity,
    notes: [...noteLines].join("\n") || undefined,
    finishedDates: finishedDates.length > 0 ? finishedDates : undefined,
    tastings: bottles.flatMap((bottle) => bottle.tastings),
    importRowKey: joinRowKeys(bottles.map((bottle) => bottle.importRowKey)),
  };
}

/** For a file with one row per physical bottle: equal bottles become one record with a quantity. */
export async function mergeEqualBottles(
  bottles: readonly PlannedBottle[],
): Promise<PlannedBottle[]> {
  const yieldIfSliceElapsed = createTimeSlicer();
  const groups: BottleGroup[] = [];
  const lastGroupsByKey = new Map<string, BottleGroup>();
  for (const bottle of bottles) {
    await yieldIfSliceElapsed();
    const key = JSON.stringify({ ...bottle, ...PER_BOTTLE_FIELDS });
    const lastGroup = lastGroupsByKey.get(key);
    if (lastGroup && addToGroup(lastGroup, bottle)) continue;
    const group = createGroup(bottle);
    groups.push(group);
    lastGroupsByKey.set(key, group);
  }
  return groups.map(mergeGroup);
}
