import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import {
  chooseOption,
  fillFields,
  getBottleCards,
  getControl,
  getText,
  openTab,
  saveBottleForm,
  tapButton,
} from "./user-actions";

async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error("target must be visible to be swiped");
  const session = await page.context().newCDPSession(page);
  // Chromium ignores the first tap after a fling.
  await session.send("Input.synthesizeScrollGesture", {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    xDistance: -150,
    gestureSourceType: "touch",
    preventFling: true,
  });
}

test.beforeEach(async ({ page }) => {
  await page.goto("/wishlist");
  await tapButton(page, "Add to wishlist");
  await fillFields(page, { Producer: "Cascina Bruna" });
  await chooseOption(page, "Red");
  await tapButton(page, "Save");
  await expect(page.getByTestId("wishlist-card")).toBeVisible();
});

test("acceptance check 9: Got it moves a wishlist item to the shelf", async ({ page }) => {
  await tapButton(page, "Got it: Cascina Bruna");
  await saveBottleForm(page);
  await tapButton(page, "Back");

  await expect(getControl(page, "heading", "What's next?")).toBeVisible();
  await openTab(page, "Shelf");
  await expect(getBottleCards(page)).toHaveText([/Cascina Bruna/]);
});

test("deletes an item with a swipe", async ({ page }) => {
  await swipeLeft(page, page.getByTestId("wishlist-card"));
  await tapButton(page, "Delete Cascina Bruna");

  await expect(getText(page, "Deleted Cascina Bruna")).toBeVisible();
  await expect(page.getByTestId("wishlist-card")).toHaveCount(0);
});
