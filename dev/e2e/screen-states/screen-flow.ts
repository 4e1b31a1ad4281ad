import type { Page } from "@playwright/test";
import type { FakeServer } from "../../fakes/fake-server";
import { routeToFakeServer } from "./route-to-fake-server";

/** Longer than a dialog's fade and a sheet's slide. */
const TRANSITION_DURATION_MS = 450;

type Step = (page: Page, server: FakeServer) => Promise<unknown>;

/** States that share one page load. Each step starts in the state before it. */
export interface ScreenFlow {
  name: string;
  /** A route with dev options. The seed is the sample collection unless it names another. */
  path: string;
  stepsByStateName: Record<string, Step>;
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
    await page.waitForTimeout(TRANSITION_DURATION_MS);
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
