import type { Page } from "@playwright/test";
import type { FakeServer } from "../../fakes/fake-server";
import { routeToFakeServer } from "./route-to-fake-server";

/** Longer than a dialog's fade. */
const TRANSITION_DURATION_MS = 350;
const POLL_INTERVAL_MS = 100;

type Step = (page: Page, server: FakeServer) => Promise<unknown>;

/** States that share one page load. Each step starts in the state before it. */
export interface ScreenFlow {
  name: string;
  /** A route with dev options. The seed is the sample collection unless it names another. */
  path: string;
  stepsByStateName: Record<string, Step>;
}

function readDialogOffsets(page: Page): Promise<string> {
  return page
    .locator("[role=dialog]")
    .evaluateAll((dialogs) => dialogs.map((dialog) => dialog.getBoundingClientRect().top).join());
}

/** A sheet moves on a spring, which has no fixed duration. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  let previousOffsets = "";
  let offsets = await readDialogOffsets(page);
  while (offsets !== previousOffsets) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    previousOffsets = offsets;
    offsets = await readDialogOffsets(page);
  }
}

/** Calls `visitState` in each state of `flow`. `devOptions` apply where the flow's path sets no value. */
export async function runScreenFlow(
  page: Page,
  flow: ScreenFlow,
  visitState: (stateName: string) => Promise<void>,
  devOptions: Record<string, string> = {},
): Promise<void> {
  const server = await routeToFakeServer(page);
  // Metro's sockets stay unconnected, so that a source edit does not reload the page during a flow.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const [route, query] = flow.path.split("?");
  const flowOptions = Object.fromEntries(new URLSearchParams(query));
  const parameters = new URLSearchParams({ seed: "sample", ...devOptions, ...flowOptions });
  await page.goto(`${route}?${parameters}`);
  await page.getByRole("button").first().waitFor({ timeout: 30_000 });
  for (const [stateName, runStep] of Object.entries(flow.stepsByStateName)) {
    await runStep(page, server);
    await waitForTransitions(page);
    await visitState(stateName);
  }
}

/** Resolves when the app has been drawn in `colorScheme`. */
export async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
}
