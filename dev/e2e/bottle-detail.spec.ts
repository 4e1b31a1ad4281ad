import sharp from "sharp";
import { expect, test } from "./fixtures";
import { addBottle, addBottleWithPhoto, getControl, tapButton } from "./user-actions";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
});

test("acceptance check 8: finishing one of two bottles leaves one sealed", async ({ page }) => {
  await addBottle(page, {
    options: ["Red", "Open"],
    fields: { Producer: "Casa Ribera", Quantity: "2" },
  });

  await tapButton(page, "Finish bottle");

  await expect(getControl(page, "group", "Quantity: 1")).toBeVisible();
  await expect(getControl(page, "radio", "Sealed")).toBeChecked();
});

test("shares a bottle as a JPEG card", async ({ page }) => {
  await addBottleWithPhoto(page, "Casa Ribera");
  await tapButton(page, "Share");
  const pendingDownload = page.waitForEvent("download");

  await tapButton(page, "Share as image");

  const { format } = await sharp(await (await pendingDownload).path()).metadata();
  expect(format).toBe("jpeg");
});
