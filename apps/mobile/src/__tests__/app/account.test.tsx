import { screen } from "expo-router/testing-library";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { TEST_LOGIN } from "../../../../../dev/fixtures/test-login";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { advanceTime, enterText, openTab, pressButton } from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

async function renderSettings(entries: BottleEntry[] = []) {
  const app = await renderApp({ entries, initialUrl: "/settings" });
  app.server.createUser(TEST_LOGIN.email, TEST_LOGIN.password);
  return app;
}

async function signIn(password = TEST_LOGIN.password) {
  await pressButton("Sign in");
  await enterText("Email", TEST_LOGIN.email);
  await enterText("Password", password);
  await pressButton("Sign in");
  await advanceTime(100);
}

describe("signing in", () => {
  it("shows an inline error for a wrong password", async () => {
    await renderSettings();

    await signIn("not the password");

    expect(screen.getByRole("alert")).toHaveTextContent("Wrong email or password.");
  });

  it("says that the server can't be reached when it is too slow", async () => {
    const app = await renderSettings();
    app.server.latencyMs = 2 * REQUEST_TIMEOUT_MS;

    await signIn();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole("alert")).toHaveTextContent(/^Can't reach server/);
  });

  it("keeps the token out of the ordinary storage", async () => {
    const app = await renderSettings();

    await signIn();

    const session = await app.sessionStore.read();
    expect(session?.token).toEqual(expect.any(String));
    expect([...app.storage.values.values()].join()).not.toContain(session?.token);
  });

  it("reveals the password on request", async () => {
    await renderApp({ initialUrl: "/account/sign-in" });

    await pressButton("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("refuses a short password for a new account without a request", async () => {
    const app = await renderApp({ initialUrl: "/account/create" });
    await enterText("Email", TEST_LOGIN.email);
    await enterText("Password", "short");

    await pressButton("Create account");

    expect(screen.getByRole("alert")).toHaveTextContent("Use at least 12 characters");
    expect(app.server.requests).toEqual([]);
  });
});

describe("backup progress", () => {
  /** Signs in with one photo, whose upload the server refuses. */
  async function renderWithFailedUpload() {
    const app = await renderSettings([buildEntryFixture({ photoCount: 1 })]);
    app.server.latencyMs = 80;
    await signIn();
    app.server.refusal = { status: 403, code: "quota_exceeded" };
    await advanceTime(1000);
    return app;
  }

  it("counts existing photos as backed up after sign-in", async () => {
    await renderSettings([buildEntryFixture({ photoCount: 2 })]);

    await signIn();

    expect(screen.getByText("2 of 2 backed up")).toBeOnTheScreen();
  });

  it("shows a failed upload with its reason", async () => {
    await renderWithFailedUpload();

    expect(screen.getByText("1 couldn't upload")).toBeOnTheScreen();
    expect(screen.getByText("Your backup storage is full.")).toBeOnTheScreen();
  });

  it("marks a failed photo on Bottle Detail", async () => {
    await renderWithFailedUpload();

    await openTab("Shelf");
    await pressButton(/^Casa Ribera/);

    expect(screen.getByText("Not backed up")).toBeOnTheScreen();
  });

  it("uploads a failed photo on Retry", async () => {
    const app = await renderWithFailedUpload();
    app.server.refusal = undefined;

    await pressButton("Retry");
    await advanceTime(1000);

    expect(screen.getByText("1 of 1 backed up")).toBeOnTheScreen();
  });

  it("pauses the backup when Settings finds the token revoked and nothing is queued", async () => {
    const app = await renderSettings();
    await signIn();
    app.server.revokeTokens();

    await openTab("Shelf");
    await openTab("Settings");
    await advanceTime(100);

    expect(screen.getByText("Backup is paused. Sign in again to continue.")).toBeOnTheScreen();
  });

  it("asks the user to sign in again after a 401", async () => {
    const app = await renderWithFailedUpload();
    app.server.refusal = undefined;
    app.server.revokeTokens();

    await pressButton("Retry");
    await advanceTime(1000);

    expect(screen.getByText("Backup is paused. Sign in again to continue.")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  async function confirmDeletion() {
    await pressButton("Delete account and cloud photos");
    await pressButton("Delete account");
    await advanceTime(100);
  }

  it("keeps the bottles and photos on the phone", async () => {
    const app = await renderSettings([buildEntryFixture({ photoCount: 1 })]);
    await signIn();

    await confirmDeletion();

    expect(screen.getByText("Your account and cloud photos were deleted")).toBeOnTheScreen();
    expect(await app.readStoredEntries()).toMatchObject([{ photos: [{ uploadState: "local" }] }]);
  });

  it("reports a failure and stays signed in when the server is unreachable", async () => {
    const app = await renderSettings();
    await signIn();
    app.server.isOffline = true;

    await confirmDeletion();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Can't reach server/);
    expect(await app.sessionStore.read()).toBeDefined();
  });
});
