/** For a file whose tests cause failures on purpose, which the app logs as warnings. */
export function silenceHandledErrors(): void {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
  });
}
