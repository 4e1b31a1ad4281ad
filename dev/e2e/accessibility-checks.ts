import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { TOUCH_TARGET } from "@/lib/theme/metrics";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const CONTROL_SELECTOR = `button, input, textarea, [role=button], [role=checkbox], [role=radio],
  [role=slider], [role=switch], [role=tab]`;

export async function listAxeViolations(page: Page, disabledRuleIds: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .disableRules(disabledRuleIds)
    // The default mode opens a second page for each run, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** The visible controls that have no name, or a side shorter than `TOUCH_TARGET`. */
export function listControlViolations(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          // A virtualized list can unmount a row between the query and this measurement.
          .filter((control) => control.isConnected && !control.closest("[aria-hidden=true]"))
          .flatMap((control) => {
            const name = control.getAttribute("aria-label") || control.textContent?.trim();
            const { width, height } = control.getBoundingClientRect();
            if (!name) return `no name: ${control.outerHTML.slice(0, 300)}`;
            return Math.round(Math.min(width, height)) < minSize
              ? `"${name}" is ${width} x ${height}`
              : [];
          }),
      TOUCH_TARGET,
    );
}
