import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { chooseOption, openTab, tapButton } from "../user-actions";
import type { ScreenFlow } from "./screen-flow";
import { chooseFile, scrollToText, tapButtons, waitForText } from "./step-actions";

const SPREADSHEET = `Producer,Name,Type,Vintage,Region,Price,Quantity,Purchase date
Adega Nova,Tinto,Red,2020,Douro,18,6,2024-03-14
Domaine Perrault,Les Caillottes,White,2022,Sancerre,29,2,2024-05-20
Loch Garve,12 Year,Scotch single malt,,Highlands,54,1,2024-06-21
Villa Serra,Selezione,,2021,,22,1,03/04/2024
,,Red,2018,,,1,
`;

/** Starts on the backup screen, and returns the file's bytes. */
async function createBackup(page: Page): Promise<Buffer> {
  const pendingDownload = page.waitForEvent("download");
  await tapButton(page, "Create backup");
  return readFile(await (await pendingDownload).path());
}

export const FILE_FLOWS: ScreenFlow[] = [
  {
    name: "import and export",
    path: "/settings",
    stepsByStateName: {
      export: (page) => tapButton(page, "Export a spreadsheet"),
      "import-introduction": (page) => tapButtons(page, "Back", "Import a spreadsheet"),
      "import-refused": (page) => chooseFile(page, "Choose a file", "empty.csv", ""),
      import: async (page) => {
        await chooseFile(page, "Choose a file", "my-cellar.csv", SPREADSHEET);
        await waitForText(page, "How they will look");
      },
      "import-columns": async (page) => {
        await tapButton(page, /^Columns/);
        await scrollToText(page, "Columns");
      },
      "import-column-sheet": (page) => tapButton(page, /^Region/),
      "import-done-toast": async (page) => {
        await chooseOption(page, "Region");
        await tapButton(page, "Import");
        await waitForText(page, /^Imported /);
      },
      "import-undo-dialog": async (page) => {
        await openTab(page, "Settings");
        await tapButton(page, "Undo the last import");
      },
    },
  },
  {
    name: "stalled import",
    path: "/import?stallWrites=true",
    stepsByStateName: {
      "import-progress": async (page) => {
        await chooseFile(page, "Choose a file", "my-cellar.csv", SPREADSHEET);
        await tapButton(page, "Import");
      },
    },
  },
  {
    name: "backup",
    path: "/backup",
    stepsByStateName: {
      backup: (page) => waitForText(page, "Full backup"),
      "restore-failed": (page) => chooseFile(page, "Choose a file", "notes.zip", "not an archive"),
      "backup-created": async (page) => {
        await tapButton(page, "Cancel");
        await createBackup(page);
      },
      "restore-preview": async (page) => {
        await tapButton(page, "Done");
        const backup = await createBackup(page);
        await page.goto("/backup?seed=none");
        await chooseFile(page, "Choose a file", "dramvine-backup.zip", backup);
        await waitForText(page, "What restoring does");
      },
      "restore-done": async (page) => {
        await tapButton(page, "Restore backup");
        await waitForText(page, "Backup restored");
      },
    },
  },
  {
    name: "stalled backup",
    path: "/settings?stallWrites=true",
    stepsByStateName: {
      "backup-progress": (page) => tapButtons(page, /^Back up or restore/, "Create backup"),
      "backup-stop-dialog": (page) => tapButton(page, "Back"),
    },
  },
];
