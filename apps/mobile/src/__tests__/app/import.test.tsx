import { screen } from "expo-router/testing-library";
import { SHARD_KEYS } from "@/lib/store/shard";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  chooseOption,
  listShelfProducers,
  openTab,
  pressButton,
} from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

const CELLAR_CSV =
  "Producer,Type,Vintage,Quantity\nCasa Ribera,Red,2019,6\nWeingut Adler,White,2022,1\n";

type App = Awaited<ReturnType<typeof renderApp>>;

async function chooseFile(app: App, text: string) {
  app.documents.setNextDocument("cellar.csv", new TextEncoder().encode(text));
  await pressButton("Import a spreadsheet");
  await pressButton("Choose a file");
  await advanceTime(100);
}

async function renderPreview(text: string) {
  const app = await renderApp();
  await chooseFile(app, text);
  return app;
}

it("previews the number of bottles before anything is stored", async () => {
  const app = await renderPreview(CELLAR_CSV);

  expect(screen.getByRole("group", { name: "bottles: 7" })).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

it("shows the imported bottles on the Shelf in the file's order", async () => {
  await renderPreview(CELLAR_CSV);

  await pressButton("Import");

  expect(listShelfProducers()).toEqual(["Casa Ribera", "Weingut Adler"]);
});

it("has nothing to import when the same file is chosen again", async () => {
  const app = await renderPreview(CELLAR_CSV);
  await pressButton("Import");
  await openTab("Settings");

  await chooseFile(app, CELLAR_CSV);

  expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

it("empties the shelf again when the import is undone", async () => {
  const app = await renderPreview(CELLAR_CSV);
  await pressButton("Import");
  await openTab("Settings");

  await pressButton("Undo the last import");
  await pressButton("Undo import");

  expect(await app.readStoredEntries()).toEqual([]);
});

it("stores each row once when a partly failed import is repeated", async () => {
  const app = await renderPreview(CELLAR_CSV);
  const setItem = app.storage.setItem.bind(app.storage);
  jest.spyOn(app.storage, "setItem").mockImplementation(async (key, value) => {
    await setItem(key, value);
    if (SHARD_KEYS.includes(key)) app.storage.failWrites = true;
  });
  await pressButton("Import");
  jest.mocked(app.storage.setItem).mockRestore();
  app.storage.failWrites = false;
  await advanceTime(100);

  await pressButton("Import");

  expect(await app.readStoredEntries()).toHaveLength(2);
});

it("applies one answer to every row without a type", async () => {
  const app = await renderPreview("Winery,Vintage\nBodega Alta,2019\nDomaine Soleil,2020\n");

  await pressButton(/: Choose$/);
  await chooseOption("Rosé");
  await pressButton("Import");

  expect(await app.readStoredEntries()).toMatchObject([
    { bottle: { type: "rosé" } },
    { bottle: { type: "rosé" } },
  ]);
});

it("reads dates in the order that the user answers", async () => {
  const app = await renderPreview("Producer,Type,Purchase date\nCasa Ribera,Red,03/04/2024\n");

  await pressButton("Date order: Choose");
  await chooseOption("Day first");
  await pressButton("Import");

  expect(await app.readStoredEntries()).toMatchObject([{ bottle: { purchaseDate: "2024-04-03" } }]);
});

it("imports a column as the field that the user assigns", async () => {
  const app = await renderPreview("Producer,Type,Xyz\nCasa Ribera,Red,Rioja\n");
  await pressButton(/^Columns/);

  await pressButton(/^Xyz/);
  await chooseOption("Region");
  await pressButton("Import");

  expect(await app.readStoredEntries()).toMatchObject([{ bottle: { region: "Rioja" } }]);
});

it("names a web page as the cause of a refusal", async () => {
  await renderPreview("<html><body>You are not logged in.</body></html>");

  expect(screen.getByRole("alert")).toHaveTextContent(/web page/);
});

it("shares the bottles as a CSV file", async () => {
  const app = await renderApp({ entries: [buildEntryFixture()], initialUrl: "/export" });

  await pressButton("Bottles: 1 row");

  const [sharedFile] = app.shareSheet.sharedFiles;
  expect(sharedFile?.mimeType).toBe("text/csv");
  expect(String.fromCharCode(...app.documents.getOutputBytes(sharedFile?.uri ?? ""))).toContain(
    "Casa Ribera",
  );
});
