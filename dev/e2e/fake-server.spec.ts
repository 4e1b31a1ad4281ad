import type { Page } from "@playwright/test";
import { TEST_LOGIN } from "../fixtures/test-login";
import { expect, test } from "./fixtures";
import { addBottleWithPhoto, fillFields, getText, openTab, tapButton } from "./user-actions";

async function submitTestLogin(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await tapButton(page, "Sign in");
  await fillFields(page, { Email: TEST_LOGIN.email, Password: TEST_LOGIN.password });
  await tapButton(page, "Sign in");
}

test("the test login backs up an existing photo to the fake server", async ({ page }) => {
  await page.goto("/?server=fake");
  await addBottleWithPhoto(page, "Casa Ribera");
  await tapButton(page, "Back");

  await submitTestLogin(page);

  await expect(getText(page, "1 of 1 backed up")).toBeVisible();
});

for (const serverFault of ["offline", "refuse"]) {
  test(`signing in reports an unreachable server with serverFault=${serverFault}`, async ({
    page,
  }) => {
    await page.goto(`/?server=fake&serverFault=${serverFault}`);

    await submitTestLogin(page);

    await expect(getText(page, /^Can't reach server/)).toBeVisible();
  });
}
