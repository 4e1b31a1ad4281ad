import { test as base, expect } from "@playwright/test";

export { expect };

/** Playwright's `test`, which also fails on a console error or an uncaught exception in any page. */
export const test = base.extend<{ browserErrorCheck: void }>({
  browserErrorCheck: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      context.on("console", (message) => {
        if (message.type() === "error") errors.push(`console.error: ${message.text()}`);
      });
      context.on("weberror", (webError) => {
        const { stack, message } = webError.error();
        errors.push(`uncaught exception: ${stack || message}`);
      });
      await runTest();
      expect(errors, "browser errors").toEqual([]);
    },
    { auto: true },
  ],
});
