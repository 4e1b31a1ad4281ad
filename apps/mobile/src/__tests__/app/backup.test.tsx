import { screen } from "expo-router/testing-library";
import { getToday } from "@/lib/domain/calendar-date";
import { getShardKey } from "@/lib/store/shard";
import { createArchiveBytes, readArchiveBytes } from "../helpers/archive-helpers";
import { createTestStorage, readStoredState } from "../helpers/create-test-collection";
import { buildEntryFixture, createFixtureId } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { advanceTime, pressButton } from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

const initialUrl = "/backup";
const firstEntry = buildEntryFixture({ tastings: [{}, {}] });
const entries = [firstEntry, buildEntryFixture({ id: createFixtureId("f0"), photoCount: 1 })];
let bytes: Uint8Array;

beforeAll(async () => {
  bytes = await createArchiveBytes({ entries });
});

async function chooseFile(fileBytes: Uint8Array) {
  const app = await renderApp({ initialUrl });
  app.documents.setNextDocument("backup.zip", fileBytes);
  await pressButton("Choose a file");
  return app;
}

describe("creating a backup", () => {
  it("shares a ZIP of the collection", async () => {
    const { shareSheet, documents } = await renderApp({ entries, initialUrl });

    await pressButton("Create backup");

    await screen.findByText("Backup created");
    const sharedBytes = documents.getOutputBytes(shareSheet.sharedFiles[0]?.uri ?? "");
    expect((await readArchiveBytes(sharedBytes)).entries).toEqual(entries);
  });

  it("stores the date", async () => {
    const { storage } = await renderApp({ entries, initialUrl });

    await pressButton("Create backup");

    await screen.findByText("Backup created");
    expect((await readStoredState(storage)).settings.lastBackupDate).toBe(getToday());
  });

  it("shares nothing when the file cannot be written", async () => {
    const { documents, shareSheet } = await renderApp({ entries, initialUrl });
    documents.failWrites = true;

    await pressButton("Create backup");

    expect(screen.getByText("Couldn't create the backup")).toBeOnTheScreen();
    expect(shareSheet.sharedFiles).toEqual([]);
  });

  it("asks first when some data is unreadable", async () => {
    const storage = createTestStorage({ entries });
    storage.failingReadKeys.add(getShardKey(firstEntry.bottle.id));
    await renderApp({ initialUrl, services: { storage } });

    await pressButton("Create backup");

    expect(screen.getByText("This backup would be incomplete")).toBeOnTheScreen();
  });
});

describe("restoring a backup", () => {
  it("shows what the file holds before it stores anything", async () => {
    const { storage } = await chooseFile(bytes);

    expect(screen.getByLabelText("Tastings: 2")).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  it("says why a truncated file is refused", async () => {
    await chooseFile(bytes.subarray(0, 200));

    expect(screen.getByText(/^The end of this file is missing/)).toBeOnTheScreen();
  });

  it("finishes on Try again after a failed write", async () => {
    const app = await chooseFile(bytes);
    app.storage.failWrites = true;
    await pressButton("Restore backup");
    app.storage.failWrites = false;

    await pressButton("Try again");

    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
    expect(await app.readStoredEntries()).toEqual(entries);
  });

  it("stops after the finished batches when the user leaves", async () => {
    const app = await chooseFile(bytes);
    jest
      .spyOn(app.photoFiles, "writeFile")
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await pressButton("Restore backup");
    await pressButton("Back");

    await pressButton("Stop and leave");
    await advanceTime(2000);

    expect(app.getPathname()).toBe("/");
    expect(await app.readStoredEntries()).toEqual([firstEntry]);
  });
});
