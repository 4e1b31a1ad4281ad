import { screen } from "expo-router/testing-library";
import { readStoredState } from "../helpers/create-test-collection";
import { buildEntryFixtures } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  chooseOption,
  enterText,
  enterProducerAndType,
  listShelfProducers,
  pressButton,
  renderBottleDetail,
  renderNewBottleForm,
} from "../helpers/screen-actions";

describe("More details", () => {
  it("keeps the leading zero of a batch code", async () => {
    const app = await renderBottleDetail({ kind: "whiskey" });
    await pressButton("Edit");
    await pressButton("More details");

    await enterText("Batch, barrel or store pick", "014");
    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { batchCode: "014" } }]);
  });

  it("refuses a drinking window that ends before it starts", async () => {
    await renderNewBottleForm();
    await enterProducerAndType();
    await pressButton("More details");

    await enterText("Drink from", "2030");
    await enterText("Drink by", "2028");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter 2030 or later");
  });

  it("keeps the level and history when the bottle is edited", async () => {
    const history = {
      status: "open" as const,
      fillPercent: 50 as const,
      openedDate: "2024-02-01",
      finishedDates: ["2024-01-01"],
    };
    const app = await renderBottleDetail(history);
    await pressButton("Edit");

    await enterText("Name", "Reserva");
    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { ...history, name: "Reserva" } },
    ]);
  });
});

describe("Bottle Detail", () => {
  it("stores the level with one tap", async () => {
    const app = await renderBottleDetail({ status: "open" });

    await chooseOption("Half");

    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { fillPercent: 50 } }]);
  });

  it("restores the level and dates on Undo", async () => {
    const app = await renderBottleDetail({
      status: "open",
      quantity: 2,
      fillPercent: 25,
      openedDate: "2024-02-01",
    });
    await pressButton("Finish bottle");

    await pressButton("Undo");

    const [entry] = await app.readStoredEntries();
    expect(entry?.bottle).toEqual({ ...app.entry.bottle, updatedAt: expect.any(String) });
  });

  it("starts another bottle without the vintage", async () => {
    await renderBottleDetail({ name: "Reserva", vintage: 2019 });
    await pressButton("More actions");

    await pressButton("Add another like this");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Reserva");
    expect(screen.getByLabelText("Vintage")).toHaveDisplayValue("");
  });
});

describe("Shelf", () => {
  const entries = buildEntryFixtures(
    { storageLocation: "Garage" },
    { kind: "whiskey", batchCode: "014" },
  );

  it("shows the batch on the card", async () => {
    await renderApp({ entries });

    expect(screen.getByText("Batch 014")).toBeOnTheScreen();
  });

  it("filters by storage location", async () => {
    await renderApp({ entries });

    await pressButton("Storage location: any");
    await chooseOption("Garage");

    expect(listShelfProducers()).toEqual(["Casa Ribera"]);
  });

  it("keeps the search when it switches to the grid", async () => {
    await renderApp({ entries });
    await enterText("Search your shelf", "garage");

    await pressButton("Show as grid");

    expect(screen.getByTestId("grid-bottle")).toHaveAccessibleName(/^Casa Ribera/);
  });

  it("remembers the grid", async () => {
    const app = await renderApp({ entries });

    await pressButton("Show as grid");

    expect((await readStoredState(app.storage)).settings.shelfView).toBe("grid");
  });
});
