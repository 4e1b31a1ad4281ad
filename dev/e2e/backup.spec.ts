import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "./fixtures";
import {
  addBottleWithPhoto,
  getControl,
  getText,
  openTab,
  readDisplayedPhoto,
  tapButton,
} from "./user-actions";

/** Returns the path of the downloaded file. */
async function createBackup(page: Page): Promise<string> {
  await openTab(page, "Settings");
  await tapButton(page, /^Back up or restore/);
  const pendingDownload = page.waitForEvent("download");
  await tapButton(page, "Create backup");
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/^dramvine-backup-\d{4}-\d\d-\d\d\.zip$/);
  return download.path();
}

async function restoreBackup(page: Page, path: string): Promise<void> {
  await openTab(page, "Settings");
  await tapButton(page, /^Back up or restore/);
  const pendingChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Choose a file");
  await (await pendingChooser).setFiles(path);
  await tapButton(page, "Restore backup");
  await expect(getText(page, "Backup restored")).toBeVisible();
}

/** The records and photo files of a backup, independent of their order in it. */
async function readBackupContent(path: string) {
  const files = Object.entries(unzipSync(await readFile(path)));
  const records = files
    .filter(([name]) => name.startsWith("bottles/") || name === "wishlist.json")
    .flatMap(([, bytes]): unknown[] => JSON.parse(strFromU8(bytes)));
  const photos = Object.fromEntries(files.filter(([name]) => name.startsWith("photos/")));
  return { records: new Set(records), photos };
}

test("restores a backup into a fresh profile with every record and photo", async ({
  page,
  freshProfilePage,
}) => {
  await page.goto("/?seed=sample");
  await addBottleWithPhoto(page, "Adega do Arquivo");
  const expectedPhoto = await readDisplayedPhoto(page);
  const bottlePath = new URL(page.url()).pathname;
  await tapButton(page, "Back");
  const backupPath = await createBackup(page);

  await freshProfilePage.goto("/");
  await restoreBackup(freshProfilePage, backupPath);

  // Loading the page again shows what was stored, not what is in memory.
  await freshProfilePage.goto(bottlePath);
  await expect(getControl(freshProfilePage, "button", "Edit")).toBeVisible();
  expect(await readDisplayedPhoto(freshProfilePage)).toEqual(expectedPhoto);
  await tapButton(freshProfilePage, "Back");
  const expectedContent = await readBackupContent(backupPath);
  expect(expectedContent.records.size).toBeGreaterThan(10);
  expect(await readBackupContent(await createBackup(freshProfilePage))).toEqual(expectedContent);
});
