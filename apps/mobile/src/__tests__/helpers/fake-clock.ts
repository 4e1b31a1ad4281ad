/** Reading a request body takes a few event loop turns, which fake timers do not cover. */
const EVENT_LOOP_TURN_COUNT = 10;

/** Fakes `Date` and `setTimeout` in each test, and with them `systemClock` and the request timeouts. */
export function installFakeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

async function flushEventLoop(): Promise<void> {
  for (let turnIndex = 0; turnIndex < EVENT_LOOP_TURN_COUNT; turnIndex += 1)
    await new Promise<void>((resolve) => setImmediate(resolve));
}

/** Runs the timers that are due within `durationMs`, and the asynchronous work that each starts. */
export async function advanceClock(durationMs = 0): Promise<void> {
  await flushEventLoop();
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushEventLoop();
  }
}
