import * as fc from "fast-check";
import { MAX_PHOTO_COUNT } from "@/lib/domain/bottle";
import { BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import type { CollectionState } from "@/lib/store/collection";
import { selectEntries } from "@/lib/store/selectors";
import { MemoryPhotoFiles } from "../../../../../../../dev/fakes/memory-photo-files";
import { MemoryStorage } from "../../../../../../../dev/fakes/memory-storage";
import { loadCollection, readStoredState } from "../../../helpers/create-test-collection";
import { createFixtureId } from "../../../helpers/fixtures";
import { BOTTLE_COMMANDS } from "./bottle-commands";
import { toCollectionModel, type CollectionModel } from "./collection-model";
import type { CommandContext, CommandFactory } from "./command";
import { IMPORT_COMMANDS } from "./import-commands";
import { WISHLIST_COMMANDS } from "./wishlist-commands";

const COMMANDS: Record<string, CommandFactory> = {
  ...BOTTLE_COMMANDS,
  ...WISHLIST_COMMANDS,
  ...IMPORT_COMMANDS,
};

/** Few shards, so that records often share one. */
const SHARD_COUNT = 4;

export const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  targetIndex: fc.nat(),
  status: fc.constantFrom(...BOTTLE_STATUSES),
  quantity: fc.integer({ min: 1, max: 3 }),
  photoCount: fc.nat(MAX_PHOTO_COUNT),
  /** How many of the step's file copies and storage writes succeed before the rest fail. */
  writeLimit: fc.constantFrom(Infinity, Infinity, Infinity, Infinity, 0, 1, 2, 3),
  restartsFirst: fc.constantFrom(false, false, false, true),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export interface StepResult {
  isAcknowledged: boolean;
  spansKeys: boolean;
  modelBefore: CollectionModel;
  /** The model if the whole action succeeds. */
  modelAfter: CollectionModel;
  displayedState: CollectionState;
  reloadedState: CollectionState;
  photoFileUris: string[];
}

class InjectedWriteError extends Error {}

class WriteLimiter {
  remainingCount = Infinity;

  limitWrites(write: (first: string, second: string) => Promise<void>): typeof write {
    return async (first, second) => {
      if (this.remainingCount === 0) throw new InjectedWriteError("writeLimit was reached");
      this.remainingCount -= 1;
      await write(first, second);
    };
  }
}

/** False after an injected failure. Any other error fails the test. */
async function attemptWrite(write: () => Promise<unknown>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    if (error instanceof InjectedWriteError) return false;
    throw error;
  }
}

/** Runs `steps` on a new collection, and calls `checkResult` after each one. */
export async function runSteps(
  steps: Step[],
  checkResult: (result: StepResult) => void,
): Promise<void> {
  const limiter = new WriteLimiter();
  const storage = new MemoryStorage();
  storage.setItem = limiter.limitWrites(storage.setItem.bind(storage));
  const photoFiles = new MemoryPhotoFiles();
  photoFiles.copyFile = limiter.limitWrites(photoFiles.copyFile.bind(photoFiles));
  let idCount = 0;
  const dependencies = {
    photoFiles,
    createId: () => createFixtureId(`0${idCount++ % SHARD_COUNT}`),
  };

  let collection = await loadCollection(storage, dependencies);
  let undoable: CommandContext["undoable"] = {};
  let model: CollectionModel = { bottles: {}, wishlist: {} };

  for (const [stepIndex, step] of steps.entries()) {
    if (step.restartsFirst) {
      collection = await loadCollection(storage, dependencies);
      undoable = {};
    }
    const entries = selectEntries(collection.getState());
    const { wishlist } = collection.getState();
    const command = COMMANDS[step.commandName]?.({
      ...step,
      collection,
      stepNumber: stepIndex + 1,
      label: `Step ${stepIndex + 1}`,
      entries,
      entry: entries[step.targetIndex % entries.length],
      wishlistItem: wishlist[step.targetIndex % wishlist.length],
      undoable,
    });
    if (!command) continue;
    const modelAfter = structuredClone(model);
    command.updateModel(modelAfter);

    limiter.remainingCount = step.writeLimit;
    const isAcknowledged = await attemptWrite(command.write);
    limiter.remainingCount = Infinity;

    const reloadedState = await readStoredState(storage);
    checkResult({
      isAcknowledged,
      spansKeys: command.spansKeys ?? false,
      modelBefore: model,
      modelAfter,
      displayedState: collection.getState(),
      reloadedState,
      photoFileUris: photoFiles.listLocalUris(),
    });
    if (isAcknowledged) model = modelAfter;
    else if (command.spansKeys) model = toCollectionModel(reloadedState);
  }
}
