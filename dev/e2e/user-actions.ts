import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";
import { expect } from "./fixtures";

type Role = Parameters<Page["getByRole"]>[0];

/** A screen below the top of the stack stays in the document, so every query is for visible elements. */
export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getBottleCards(page: Page): Locator {
  return page.getByTestId("bottle-card").filter({ visible: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, "button", name).last().tap();
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, "radio", name).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getControl(page, "tab", name).tap();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getControl(page, "textbox", label).fill(value);
  }
}

export async function openBottleForm(page: Page): Promise<void> {
  await tapButton(page, /^Add (your first|a) bottle$/);
  await tapButton(page, "Enter manually");
}

interface BottleFormEntries {
  /** Radio buttons to choose before the text is typed. */
  options?: string[];
  fields: Record<string, string>;
}

/** Starts on the Shelf and ends on the new bottle's detail screen. */
export async function addBottle(
  page: Page,
  { options = ["Red"], fields }: BottleFormEntries,
): Promise<void> {
  await openBottleForm(page);
  for (const option of options) await chooseOption(page, option);
  await fillFields(page, fields);
  await saveBottleForm(page);
}

export async function saveBottleForm(page: Page): Promise<void> {
  await tapButton(page, "Save");
  await expect(getControl(page, "button", "Edit")).toBeVisible();
}

/** Answers the file chooser that the button `name` opens with a 2400 x 3200 JPEG that has EXIF data. */
export async function chooseLibraryPhoto(page: Page, name: string): Promise<void> {
  const buffer = await sharp({
    create: { width: 2400, height: 3200, channels: 3, background: "#72192F" },
  })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  const pendingChooser = page.waitForEvent("filechooser");
  await tapButton(page, name);
  await (await pendingChooser).setFiles({ name: "label.jpg", mimeType: "image/jpeg", buffer });
}

/** Starts on the Shelf and ends on the new bottle's detail screen. */
export async function addBottleWithPhoto(page: Page, producer: string): Promise<void> {
  await openBottleForm(page);
  await tapButton(page, "Add a photo");
  await chooseLibraryPhoto(page, "Choose from library");
  await expect(getControl(page, "button", "Photo 1")).toBeVisible();
  await chooseOption(page, "Red");
  await fillFields(page, { Producer: producer });
  await saveBottleForm(page);
}

/** The bytes of the first photo on Bottle Detail. */
export async function readDisplayedPhoto(page: Page): Promise<Buffer> {
  const image = getControl(page, "button", /^Photo 1 of \d/).locator("img");
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}
