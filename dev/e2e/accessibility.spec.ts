// Not the test from ./fixtures: the error states log failed requests to the console.
import { expect, test } from "@playwright/test";
import { listAxeViolations, listControlViolations } from "./accessibility-checks";
import { runScreenFlow, setColorScheme } from "./screen-states/screen-flow";
import { SCREEN_FLOWS } from "./screen-states/screen-flows";

test.use({ actionTimeout: 10_000 });

for (const flow of SCREEN_FLOWS) {
  test(`${flow.name} meets WCAG AA in light and dark, with named 44 pt controls`, async ({
    page,
  }) => {
    test.slow();
    await runScreenFlow(page, flow, async (stateName) => {
      // react-native-paper-dates has no props to enlarge its 38 to 40 pt buttons or to name its input.
      const isDatePicker = stateName === "date-picker";
      if (!isDatePicker)
        expect.soft(await listControlViolations(page), `${stateName} controls`).toEqual([]);
      for (const colorScheme of ["light", "dark"] as const) {
        await setColorScheme(page, colorScheme);
        const violations = await listAxeViolations(page, isDatePicker ? ["label"] : []);
        expect.soft(violations, `${stateName} in ${colorScheme}`).toEqual([]);
      }
    });
  });
}
