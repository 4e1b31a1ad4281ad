import { screen } from "expo-router/testing-library";
import { getShardKey } from "@/lib/store/shard";
import { createTestStorage } from "../helpers/create-test-collection";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  chooseOption,
  enterProducerAndType,
  listShelfProducers,
  pressButton,
  renderBottleDetail,
  renderNewBottleForm,
} from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

describe("a failed write", () => {
  async function saveWithFailingWrites() {
    const app = await renderNewBottleForm();
    await enterProducerAndType();
    app.storage.failWrites = true;
    await pressButton("Save");
    return app;
  }

  it("shows an error and keeps the form's text when Save fails", async () => {
    await saveWithFailingWrites();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn't save/);
    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("Casa Ribera");
  });

  it("stores the bottle once when Save is repeated after the storage recovers", async () => {
    const app = await saveWithFailingWrites();
    app.storage.failWrites = false;

    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { producer: "Casa Ribera" } }]);
  });

  it("shows an error and the previous status when a status change fails", async () => {
    const app = await renderBottleDetail();
    app.storage.failWrites = true;

    await chooseOption("Open");

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Sealed" })).toBeChecked();
  });
});

describe("an unreadable shard", () => {
  const CORRUPT_JSON = '{"version":1,"data":{"entr';
  const affected = buildEntryFixture({ producer: "Margaux" });
  const unaffected = buildEntryFixture({ producer: "Ridge" });
  const shardKey = getShardKey(affected.bottle.id);

  function renderWithCorruptShard() {
    const storage = createTestStorage({ entries: [affected, unaffected] });
    storage.values.set(shardKey, CORRUPT_JSON);
    return renderApp({ services: { storage } });
  }

  it("shows an error beside the other bottles when one shard is corrupt", async () => {
    await renderWithCorruptShard();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Some of your bottles couldn't be read/);
    expect(listShelfProducers()).toEqual(["Ridge"]);
  });

  it("leaves the corrupt value unchanged when Retry fails", async () => {
    const app = await renderWithCorruptShard();

    await pressButton("Retry");

    expect(screen.getByText(/^Still can't read it/)).toBeOnTheScreen();
    expect(app.storage.values.get(shardKey)).toBe(CORRUPT_JSON);
  });

  it("restores the bottles when Retry follows a transient read failure", async () => {
    const storage = createTestStorage({ entries: [affected] });
    storage.failingReadKeys.add(shardKey);
    await renderApp({ services: { storage } });
    expect(screen.getByRole("heading", { name: "No bottles to show" })).toBeOnTheScreen();
    storage.failingReadKeys.clear();

    await pressButton("Retry");

    expect(listShelfProducers()).toEqual(["Margaux"]);
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});
