import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { chooseLibraryPhoto, chooseOption, getControl, getText, tapButton } from "./user-actions";

async function openScanScreen(page: Page): Promise<void> {
  await page.goto("/");
  await tapButton(page, "Add your first bottle");
  await tapButton(page, "Scan label");
  await expect(getControl(page, "dialog", "Add a bottle")).toBeHidden();
}

test("acceptance check 4: 50% vol on a whiskey label suggests proof 100", async ({ page }) => {
  await openScanScreen(page);

  await tapButton(page, "Take photo");
  await chooseOption(page, "Whiskey");

  await expect(getControl(page, "textbox", "Proof")).toHaveValue("100");
  await expect(getControl(page, "img", "Proof is suggested")).toBeVisible();
});

test("acceptance check 5: a scan made offline opens the form with the photo", async ({
  page,
  context,
}) => {
  await openScanScreen(page);
  await expect(getControl(page, "button", "Take photo")).toBeEnabled();
  await context.setOffline(true);

  await tapButton(page, "Take photo");

  await expect(getText(page, "Couldn't read label — fill in details")).toBeVisible();
  await expect(getControl(page, "button", "Photo 1")).toBeVisible();
});

test.describe("without camera permission", () => {
  test.use({ permissions: [] });

  test("acceptance check 12: Scan label explains and offers the alternatives", async ({ page }) => {
    await openScanScreen(page);

    await expect(getControl(page, "heading", "Camera access is off")).toBeVisible();
    for (const name of ["Open Settings", "Choose from library", "Enter manually"]) {
      await expect(getControl(page, "button", name)).toBeVisible();
    }
  });

  test("reads a label from the photo library", async ({ page }) => {
    await openScanScreen(page);

    await chooseLibraryPhoto(page, "Choose from library");

    await expect(getControl(page, "textbox", "Producer")).toHaveValue("Casa Ribera");
  });
});
