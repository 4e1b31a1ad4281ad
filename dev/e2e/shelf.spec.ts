import { expect, test } from "./fixtures";
import {
  addBottle,
  chooseOption,
  getBottleCards,
  getControl,
  getText,
  tapButton,
} from "./user-actions";

test("acceptance check 1: a fresh install shows the empty shelf", async ({ page }) => {
  await page.goto("/");

  await expect(getControl(page, "heading", "Your shelf is waiting")).toBeVisible();
  await expect(getControl(page, "button", "Add your first bottle")).toBeVisible();
});

test("acceptance check 2: a manually entered wine appears in the summary", async ({ page }) => {
  await page.goto("/");

  await addBottle(page, {
    options: ["Red", "750 ml"],
    fields: { Producer: "Casa Ribera", Vintage: "2019", "Price per bottle": "32" },
  });
  await tapButton(page, "Back");

  await expect(getControl(page, "group", "wine: 1")).toBeVisible();
  await expect(getText(page, "1 sealed")).toBeVisible();
  await expect(getControl(page, "group", "total paid: $32")).toBeVisible();
});

test("acceptance check 10: searching a region shows only the bottles that contain it", async ({
  page,
}) => {
  await page.goto("/");
  for (const fields of [
    { Producer: "Port Ardan", Region: "Islay" },
    { Producer: "Glenmora", Region: "Islands" },
    { Producer: "Islay Coast Blenders", Region: "Scotland" },
  ]) {
    await addBottle(page, { options: ["Whiskey", "Scotch single malt"], fields });
    await tapButton(page, "Back");
  }

  await getControl(page, "searchbox", "Search your shelf").fill("Islay");

  await expect(getBottleCards(page)).toHaveText([/Islay Coast Blenders/, /Port Ardan/]);
});

test("keeps the collection after a reload", async ({ page }) => {
  await page.goto("/");
  await addBottle(page, { fields: { Producer: "Casa Ribera" } });

  await page.goto("/");

  await expect(getBottleCards(page)).toHaveText([/Casa Ribera/]);
});

test("sorts by the option chosen in the sort sheet", async ({ page }) => {
  await page.goto("/?seed=sample");

  await tapButton(page, "Sort");
  await chooseOption(page, "Producer");

  await expect(getBottleCards(page).first()).toContainText("Aranyhegy");
});

test("keeps the scroll position after a visit to a bottle", async ({ page }) => {
  await page.goto("/?seed=sample");
  const card = getBottleCards(page).nth(12);
  await card.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const boxBeforeVisit = await card.boundingBox();

  await card.tap();
  await tapButton(page, "Back");

  await expect.poll(() => card.boundingBox()).toEqual(boxBeforeVisit);
});

test("mounts only a window of rows with 10,000 bottles", async ({ page }) => {
  await page.goto("/?seed=large");
  await getBottleCards(page).nth(15).waitFor({ timeout: 45_000 });

  await getBottleCards(page).first().tap();
  await expect(getControl(page, "button", "Edit")).toBeVisible();

  expect(await page.getByTestId("bottle-card").count()).toBeLessThan(60);
});
