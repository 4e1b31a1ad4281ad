import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

export { expect };

interface Fixtures {
  /** The exact text of each console error that the test must cause, in order. */
  expectedConsoleErrors: string[];
  browserErrors: string[];
  /** A page in a second browser profile, which shares no storage with `page`. */
  freshProfilePage: Page;
}

function recordErrors(context: BrowserContext, errors: string[]): void {
  context.on("console", (message) => {
    if (message.type() === "error") errors.push(`console.error: ${message.text()}`);
  });
  context.on("weberror", (webError) => {
    const { stack, message } = webError.error();
    errors.push(`uncaught exception: ${stack || message}`);
  });
}

/** Playwright's `test`, which also fails on an unexpected console error or an uncaught exception in any page. */
export const test = base.extend<Fixtures>({
  expectedConsoleErrors: [[], { option: true }],
  browserErrors: [
    async ({ context, expectedConsoleErrors }, runTest) => {
      const errors: string[] = [];
      recordErrors(context, errors);
      await runTest(errors);
      expect(errors, "browser errors").toEqual(
        expectedConsoleErrors.map((text) => `console.error: ${text}`),
      );
    },
    { auto: true },
  ],
  freshProfilePage: async ({ browser, browserErrors }, runTest) => {
    const context = await browser.newContext();
    recordErrors(context, browserErrors);
    await runTest(await context.newPage());
    await context.close();
  },
});
