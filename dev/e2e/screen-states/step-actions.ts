import type { Page } from "@playwright/test";
import { getBottleCards, getControl, getText, tapButton } from "../user-actions";

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tapButton(page, name);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).first().waitFor();
}

export async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** Taps the backdrop, above the sheet. */
export async function dismissSheet(page: Page): Promise<void> {
  await page.touchscreen.tap(10, 10);
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

export async function searchShelf(page: Page, text: string): Promise<void> {
  await getControl(page, "searchbox", "Search your shelf").fill(text);
}

export async function openSampleBottle(page: Page, producer: string): Promise<void> {
  await searchShelf(page, producer);
  await getBottleCards(page).filter({ hasText: producer }).first().tap();
}

/** Answers the file chooser that the button `buttonName` opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const pendingChooser = page.waitForEvent("filechooser");
  await tapButton(page, buttonName);
  const mimeType = name.endsWith(".jpg") ? "image/jpeg" : "application/octet-stream";
  await (await pendingChooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
