import sharp from "sharp";
import { expect, test } from "./fixtures";
import {
  addBottleWithPhoto,
  chooseOption,
  fillFields,
  getControl,
  getText,
  openBottleForm,
  readDisplayedPhoto,
  saveBottleForm,
  tapButton,
} from "./user-actions";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
});

test("acceptance check 3: vintage 2099 shows an inline error and disables Save", async ({
  page,
}) => {
  await openBottleForm(page);

  await fillFields(page, { Vintage: "2099" });

  await expect(page.getByRole("alert")).toHaveText(/^Enter a year from 1800 to \d{4}$/);
  await expect(getControl(page, "button", "Save")).toBeDisabled();
});

test("scrolls to an untouched required field when Save is pressed", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await openBottleForm(page);
  await fillFields(page, { Notes: "A gift" });

  await tapButton(page, "Save");

  await expect(getText(page, "Enter the producer")).toBeInViewport();
});

test("stores a library photo at 1600 px without its EXIF data", async ({ page }) => {
  await addBottleWithPhoto(page, "Casa Ribera");
  await page.reload();

  const { width, height, exif } = await sharp(await readDisplayedPhoto(page)).metadata();

  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test("stores the price in the currency chosen from the list", async ({ page }) => {
  await openBottleForm(page);
  await chooseOption(page, "Red");
  await fillFields(page, { Producer: "Casa Ribera", "Price per bottle": "32,50" });

  await tapButton(page, "Currency: USD");
  await getControl(page, "searchbox", "Search currencies").fill("euro");
  await chooseOption(page, "EUR, Euro");
  await saveBottleForm(page);

  await expect(getControl(page, "group", "Paid: €32.50")).toBeVisible();
});

test("keeps the form and its text when the write fails", async ({ page }) => {
  await page.goto("/?failWrites=true");
  await openBottleForm(page);
  await chooseOption(page, "Red");
  await fillFields(page, { Producer: "Casa Ribera" });

  await tapButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("Couldn't save");
  await expect(getControl(page, "textbox", "Producer")).toHaveValue("Casa Ribera");
});

test("stores a purchase date typed into the date picker", async ({ page }) => {
  await openBottleForm(page);
  await chooseOption(page, "Red");
  await fillFields(page, { Producer: "Casa Ribera" });

  await tapButton(page, "Purchase date: not set");
  await tapButton(page, "Type in date");
  await page.getByRole("dialog").getByRole("textbox").fill("03/04/2024");
  await tapButton(page, "Done");
  await saveBottleForm(page);

  await expect(getControl(page, "group", "Bought: 4 Mar 2024")).toBeVisible();
});
