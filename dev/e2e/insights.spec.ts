import { expect, test } from "./fixtures";
import { getBottleCards, getControl, tapButton } from "./user-actions";

test("opens the bottles behind a segment of the donut chart", async ({ page }) => {
  await page.goto("/insights?seed=sample");

  // The largest segment starts at the top and runs clockwise.
  await getControl(page, "img", /on hand, by type$/).tap({ position: { x: 105, y: 30 } });

  await expect(getControl(page, "heading", "Red")).toBeVisible();
  await expect(getBottleCards(page).first()).toBeVisible();
});

test("mounts only a window of the grid with 10,000 bottles", async ({ page }) => {
  await page.goto("/?seed=large");
  await getBottleCards(page).first().waitFor({ timeout: 45_000 });
  const gridBottles = page.getByTestId("grid-bottle");

  await tapButton(page, "Show as grid");
  await gridBottles.nth(20).waitFor();

  expect(await gridBottles.count()).toBeLessThan(120);
});
