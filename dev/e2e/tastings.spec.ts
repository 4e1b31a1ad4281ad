import type { Page } from "@playwright/test";
import { expect, test } from "./fixtures";
import { addBottle, chooseOption, getControl, getText, openTab, tapButton } from "./user-actions";

/** A second tap on a star subtracts half a star. */
async function submitTasting(page: Page, rating: number): Promise<void> {
  await tapButton(page, "Log tasting");
  const starLabel = `${Math.ceil(rating)} stars`;
  await tapButton(page, starLabel);
  if (!Number.isInteger(rating)) await tapButton(page, starLabel);
  await tapButton(page, "Save tasting");
}

async function addRatedBottle(page: Page, producer: string, ratings: number[]): Promise<void> {
  await addBottle(page, { options: ["Red", "Open"], fields: { Producer: producer } });
  for (const rating of ratings) await submitTasting(page, rating);
}

test("acceptance check 6: a tasting on a sealed bottle opens it", async ({ page }) => {
  await page.goto("/");
  await addBottle(page, { fields: { Producer: "Casa Ribera" } });

  await submitTasting(page, 4.5);
  await tapButton(page, "Mark as open");

  await expect(getControl(page, "radio", "Open")).toBeChecked();
  await expect(getControl(page, "group", "Average rating: 4.5")).toBeVisible();
  await expect(getControl(page, "button", /^4\.5 of 5 stars/)).toBeVisible();
});

test("acceptance check 7: Top rated lists the best first and omits unrated bottles", async ({
  page,
}) => {
  await page.goto("/");
  for (const [producer, ratings] of Object.entries({ Better: [4.5], Worse: [3], Unrated: [] })) {
    await addRatedBottle(page, producer, ratings);
    await tapButton(page, "Back");
  }

  await openTab(page, "Tastings");
  await chooseOption(page, "Top rated");

  await expect(page.getByTestId("top-rated-card")).toHaveText([/Better.*4\.5/, /Worse.*3\.0/]);
});

test("acceptance check 11: deleting a bottle removes it and its tastings", async ({ page }) => {
  await page.goto("/");
  await addRatedBottle(page, "Casa Ribera", [4, 5]);

  await tapButton(page, "More actions");
  await tapButton(page, "Delete bottle");
  await tapButton(page, "Delete");

  await expect(getControl(page, "heading", "Your shelf is waiting")).toBeVisible();
  await openTab(page, "Tastings");
  await expect(getText(page, "Open a bottle and log your first pour.")).toBeVisible();
});

test("mounts only a window of rows with 30,000 tastings", async ({ page }) => {
  await page.goto("/tastings?seed=large");
  const cards = page.getByTestId("tasting-card");

  await cards.nth(10).scrollIntoViewIfNeeded({ timeout: 45_000 });

  expect(await cards.count()).toBeLessThan(60);
});

for (const { timezoneId, instant, expectedDate } of [
  {
    timezoneId: "America/Los_Angeles",
    instant: "2025-12-31T23:30:00-08:00",
    expectedDate: "31 Dec 2025",
  },
  {
    timezoneId: "Pacific/Auckland",
    instant: "2026-01-01T00:30:00+13:00",
    expectedDate: "1 Jan 2026",
  },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("dates a tasting near midnight by the local calendar", async ({ page }) => {
      await page.clock.setSystemTime(instant);
      await page.goto("/");

      await addRatedBottle(page, "Casa Ribera", [4]);

      await expect(page.getByTestId("tasting-log-entry")).toContainText(expectedDate);
    });
  });
}
