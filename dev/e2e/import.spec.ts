import { expect, test } from "./fixtures";
import { getControl, tapButton } from "./user-actions";

test("imports the app's own export into a fresh profile with the same summary", async ({
  page,
  freshProfilePage,
}) => {
  await page.goto("/?seed=sample");
  const summaryFigures = /^(wine|whiskey|total paid): /;
  await expect(getControl(page, "group", summaryFigures)).toHaveCount(3);
  const expectedFigures = await getControl(page, "group", summaryFigures).allTextContents();
  await page.goto("/export");
  const pendingDownload = page.waitForEvent("download");
  await tapButton(page, /^Bottles: /);
  const exportPath = await (await pendingDownload).path();

  await freshProfilePage.goto("/");
  await tapButton(freshProfilePage, "Import a spreadsheet");
  const pendingChooser = freshProfilePage.waitForEvent("filechooser");
  await tapButton(freshProfilePage, "Choose a file");
  await (await pendingChooser).setFiles(exportPath);
  await tapButton(freshProfilePage, "Import");

  await expect(getControl(freshProfilePage, "group", summaryFigures)).toHaveText(expectedFigures);
});
