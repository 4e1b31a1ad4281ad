const TIME_SLICE_MS = 25;

/** Returns a function for a long loop to await, which lets the interface run between time slices. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async function yieldIfSliceElapsed() {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
