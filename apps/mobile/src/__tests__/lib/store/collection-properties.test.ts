import * as fc from "fast-check";
import { selectEntries } from "@/lib/store/selectors";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import { listRecordLabels, toCollectionModel } from "./model/collection-model";
import { runSteps, stepArbitrary, type StepResult } from "./model/run-steps";

const SEED = 1855;
const RUN_COUNT = 25;

silenceHandledErrors();

/** Checks every step of random action sequences with failed writes and restarts. */
function assertAfterEveryStep(checkResult: (result: StepResult) => void): Promise<void> {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkResult)),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}

it("reloads exactly the expected records after an acknowledged save", async () => {
  await assertAfterEveryStep(({ isAcknowledged, reloadedState, modelAfter }) => {
    if (isAcknowledged) expect(toCollectionModel(reloadedState)).toEqual(modelAfter);
  });
});

it("changes nothing when a save of one key fails", async () => {
  await assertAfterEveryStep(({ isAcknowledged, spansKeys, reloadedState, modelBefore }) => {
    if (!isAcknowledged && !spansKeys)
      expect(toCollectionModel(reloadedState)).toEqual(modelBefore);
  });
});

it("loses no record that a save of several keys would have kept, when it fails", async () => {
  await assertAfterEveryStep((result) => {
    if (result.isAcknowledged || !result.spansKeys) return;
    const labelsAfter = listRecordLabels(result.modelAfter);
    const keptLabels = listRecordLabels(result.modelBefore).filter((label) =>
      labelsAfter.includes(label),
    );

    expect(listRecordLabels(toCollectionModel(result.reloadedState))).toEqual(
      expect.arrayContaining(keptLabels),
    );
  });
});

it("displays only the state that a restart would load", async () => {
  await assertAfterEveryStep(({ displayedState, reloadedState }) => {
    expect(displayedState).toEqual(reloadedState);
  });
});

it("links every tasting and photo record to its bottle", async () => {
  await assertAfterEveryStep(({ reloadedState }) => {
    for (const { bottle, tastings, photos } of selectEntries(reloadedState)) {
      expect([...tastings, ...photos].filter(({ bottleId }) => bottleId !== bottle.id)).toEqual([]);
      expect(photos.map(({ id }) => id)).toEqual(bottle.photoIds);
    }
  });
});

it("keeps one file for each photo record, and no other file", async () => {
  await assertAfterEveryStep(({ reloadedState, photoFileUris }) => {
    const photos = selectEntries(reloadedState).flatMap((entry) => entry.photos);

    expect(photoFileUris.sort()).toEqual(photos.map(({ localUri }) => localUri).sort());
  });
});
