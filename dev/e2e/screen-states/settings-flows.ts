import { randomUUID } from "node:crypto";
import type { FakeServer } from "../../fakes/fake-server";
import { TEST_LOGIN } from "../../fixtures/test-login";
import { fillFields, tapButton } from "../user-actions";
import { drawLabelImage } from "./label-image";
import type { ScreenFlow } from "./screen-flow";
import { dismissSheet, scrollToText, tapButtons, waitForText } from "./step-actions";

const SERVICE_UNAVAILABLE = { status: 503, code: "service_unavailable" } as const;

/** Creates the test login with photos of two bottles that the phone does not have. */
async function seedAccount(server: FakeServer): Promise<void> {
  const { token } = server.createUser(TEST_LOGIN.email, TEST_LOGIN.password);
  for (const bottleId of [randomUUID(), randomUUID()]) {
    const body = new FormData();
    body.append("bottleId", bottleId);
    body.append("photoId", randomUUID());
    body.append("file", new Blob([new Uint8Array(await drawLabelImage())]));
    const headers = { Authorization: `Bearer ${token}` };
    await server.fetch(new Request(`${server.baseUrl}/photos`, { method: "POST", headers, body }));
  }
}

export const SETTINGS_FLOWS: ScreenFlow[] = [
  {
    name: "settings",
    path: "/settings",
    stepsByStateName: {
      settings: (page) => waitForText(page, "Photo backup"),
      "settings-strength-sheet": (page) => tapButton(page, /^Strength/),
      "settings-appearance-sheet": async (page) => {
        await dismissSheet(page);
        await tapButton(page, /^Appearance/);
      },
      "settings-privacy": async (page) => {
        await dismissSheet(page);
        await scrollToText(page, "Privacy");
      },
      "sign-in-first-dialog": (page) => tapButton(page, /^Delete account/),
      "sign-in": (page) => tapButton(page, "Sign in"),
      "create-account-errors": (page) => tapButtons(page, /^New here/, "Create account"),
    },
  },
  {
    name: "account",
    path: "/settings",
    stepsByStateName: {
      "sign-in-failed": async (page) => {
        await tapButton(page, "Sign in");
        await fillFields(page, { Email: TEST_LOGIN.email, Password: TEST_LOGIN.password });
        await tapButton(page, "Sign in");
        await waitForText(page, "Wrong email or password.");
      },
      "settings-signed-in": async (page, server) => {
        await seedAccount(server);
        await tapButton(page, "Sign in");
        await waitForText(page, "Recover from your photos");
      },
      "recovery-loading": async (page, server) => {
        server.latencyMs = 4000;
        await tapButton(page, "Recover from your photos");
      },
      "recovery-failed": async (page, server) => {
        server.latencyMs = 0;
        server.refusal = SERVICE_UNAVAILABLE;
        await waitForText(page, "Couldn't load your photos");
      },
      recovery: async (page, server) => {
        server.refusal = undefined;
        await tapButton(page, "Try again");
      },
      "delete-account-dialog": (page) => tapButtons(page, "Back", /^Delete account/),
      "delete-account-failed": async (page, server) => {
        server.refusal = SERVICE_UNAVAILABLE;
        await tapButton(page, "Delete account");
      },
      "settings-sign-in-expired": async (page, server) => {
        server.refusal = undefined;
        server.revokeTokens();
        await page.reload();
        await waitForText(page, /^Backup is paused/);
      },
    },
  },
];
