import { createTimeSlicer } from "../time-slice";

export interface TaskOptions {
  /** The task rejects at its next step once this is aborted. */
  signal?: AbortSignal;
  /** Called when the whole-number percentage changes. */
  onProgress?: (percent: number) => void;
}

/** Returns a function to await after each of `stepCount` steps. It also lets the interface run. */
export function createStepCounter(
  stepCount: number,
  { signal, onProgress }: TaskOptions,
): () => Promise<void> {
  const yieldIfSliceElapsed = createTimeSlicer();
  let completedCount = 0;
  let reportedPercent = 0;
  return async function completeStep() {
    completedCount += 1;
    const percent = Math.floor((100 * completedCount) / stepCount);
    if (percent !== reportedPercent) onProgress?.(percent);
    reportedPercent = percent;
    await yieldIfSliceElapsed();
    if (signal?.aborted)
      throw new Error(`signal aborted at step ${completedCount} of ${stepCount}`);
  };
}
