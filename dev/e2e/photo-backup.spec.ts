import type { Page } from "@playwright/test";
import { ApiClient, type Credentials } from "@/lib/api/api-client";
import { expect, test } from "./fixtures";
import { createCredentials, realServer, SERVER_URL } from "./real-server";
import {
  addBottleWithPhoto,
  chooseOption,
  fillFields,
  getBottleCards,
  getControl,
  getText,
  openTab,
  readDisplayedPhoto,
  saveBottleForm,
  tapButton,
} from "./user-actions";

/** `client` has its own token, and shows what the server holds. */
async function createAccount() {
  const credentials = createCredentials();
  const { token } = await new ApiClient(realServer).register(credentials);
  return { credentials, client: new ApiClient(realServer, token) };
}

async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto("/");
  await openTab(page, "Settings");
  await tapButton(page, "Sign in");
  await fillFields(page, { Email: email, Password: password });
  await tapButton(page, "Sign in");
}

/** Ends on Settings. */
async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitSignIn(page, credentials);
  await expect(getControl(page, "button", "Sign out")).toBeVisible();
}

/** Signs in and adds a bottle. Ends on Settings, when its photo is synced. */
async function backUpPhoto(page: Page, credentials: Credentials) {
  await signIn(page, credentials);
  await openTab(page, "Shelf");
  await addBottleWithPhoto(page, "Casa Ribera");
  const bottle = { bottleId: getBottleId(page), bytes: await readDisplayedPhoto(page) };
  await openSettingsFromBottle(page);
  await expect(getText(page, "1 of 1 backed up")).toBeVisible();
  return bottle;
}

async function openSettingsFromBottle(page: Page): Promise<void> {
  await tapButton(page, "Back");
  await openTab(page, "Settings");
}

async function deleteBottle(page: Page): Promise<void> {
  await tapButton(page, "More actions");
  await tapButton(page, "Delete bottle");
  await tapButton(page, "Delete");
  await expect(getControl(page, "heading", "Your shelf is waiting")).toBeVisible();
}

function getBottleId(page: Page): string | undefined {
  return new URL(page.url()).pathname.split("/").at(-1);
}

/** Returns a list that receives the method and path of each later request to the server. */
function recordServerRequests(page: Page): string[] {
  const requests: string[] = [];
  page.context().on("request", (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === SERVER_URL) requests.push(`${request.method()} ${pathname}`);
  });
  return requests;
}

test("a new photo becomes synced", async ({ page }) => {
  const { credentials, client } = await createAccount();

  const { bottleId } = await backUpPhoto(page, credentials);

  expect(await client.listPhotos()).toMatchObject([{ bottleId, width: 1200, height: 1600 }]);
});

test("a fresh profile recovers a photo under its bottle id without a second upload", async ({
  page,
  freshProfilePage,
}) => {
  const { credentials, client } = await createAccount();
  const { bottleId, bytes } = await backUpPhoto(page, credentials);
  const expectedPhotos = await client.listPhotos();
  const requests = recordServerRequests(freshProfilePage);

  await signIn(freshProfilePage, credentials);
  await tapButton(freshProfilePage, /Recover from your photos/);
  await tapButton(freshProfilePage, /^1 photo, Backed up/);
  await chooseOption(freshProfilePage, "Red");
  await fillFields(freshProfilePage, { Producer: "Casa Ribera" });
  await saveBottleForm(freshProfilePage);

  expect(getBottleId(freshProfilePage)).toBe(bottleId);
  expect(await readDisplayedPhoto(freshProfilePage)).toEqual(bytes);
  await freshProfilePage.goto("/settings");
  await expect(getText(freshProfilePage, "1 of 1 backed up")).toBeVisible();
  expect(requests).toContain("GET /photos");
  expect(requests).not.toContain("POST /photos");
  expect(await client.listPhotos()).toEqual(expectedPhotos);
});

test("deleting a bottle removes its photo from the server", async ({ page }) => {
  const { credentials, client } = await createAccount();
  await backUpPhoto(page, credentials);

  await openTab(page, "Shelf");
  await getBottleCards(page).tap();
  await deleteBottle(page);

  await expect.poll(() => client.listPhotos()).toEqual([]);
});

test("deleting the account removes it and its photo from the server", async ({ page }) => {
  const { credentials, client } = await createAccount();
  await backUpPhoto(page, credentials);

  await tapButton(page, /Delete account and cloud photos/);
  await tapButton(page, "Delete account");

  await expect(getText(page, "Your account and cloud photos were deleted")).toBeVisible();
  await expect(client.listPhotos()).rejects.toMatchObject({ status: 401 });
  const { token } = await new ApiClient(realServer).register(credentials);
  expect(await new ApiClient(realServer, token).listPhotos()).toEqual([]);
});

test.describe("with a wrong password", () => {
  // Chromium logs every response that has an error status.
  test.use({
    expectedConsoleErrors: [
      "Failed to load resource: the server responded with a status of 401 (Unauthorized)",
    ],
  });

  test("signing in shows an inline error", async ({ page }) => {
    const { credentials } = await createAccount();

    await submitSignIn(page, { ...credentials, password: "not the password" });

    await expect(getText(page, "Wrong email or password.")).toBeVisible();
  });
});

test("signed out, adding and deleting a photo sends no request to the server", async ({ page }) => {
  const requests = recordServerRequests(page);
  await page.goto("/");

  await addBottleWithPhoto(page, "Casa Ribera");
  await deleteBottle(page);
  await openTab(page, "Settings");

  await expect(getControl(page, "button", "Sign in")).toBeVisible();
  expect(requests).toEqual([]);
});
