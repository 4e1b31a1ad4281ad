import { screen } from "expo-router/testing-library";
import { createTestStorage } from "../helpers/create-test-collection";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  chooseOption,
  enterText,
  listShelfProducers,
  pressButton,
  toggleCheckbox,
} from "../helpers/screen-actions";

const TYPING_PAUSE_MS = 200;

/** Each of the five sorts gives these entries a different order. */
const entries = [
  buildEntryFixture({
    producer: "Ridge",
    vintage: 2015,
    pricePaid: 30,
    quantity: 2,
    createdAt: "2024-03-03T12:00:00.000Z",
  }),
  buildEntryFixture({
    kind: "whiskey",
    producer: "Ardbeg",
    status: "open",
    pricePaid: 60,
    tastings: [{ rating: 3 }],
    createdAt: "2024-03-02T12:00:00.000Z",
  }),
  buildEntryFixture({
    producer: "Margaux",
    vintage: 2019,
    status: "open",
    pricePaid: 20,
    tastings: [{ rating: 5 }],
    createdAt: "2024-03-01T12:00:00.000Z",
  }),
];

async function searchShelf(query: string) {
  await enterText("Search your shelf", query);
  await advanceTime(TYPING_PAUSE_MS);
}

describe("states", () => {
  it("shows the loading state while the storage has not responded", async () => {
    const storage = createTestStorage();
    jest.spyOn(storage, "getItem").mockReturnValue(new Promise(() => {}));

    await renderApp({ services: { storage } });

    expect(screen.getByLabelText("Opening your shelf")).toBeOnTheScreen();
    expect(screen.queryByText("Your shelf is waiting")).not.toBeOnTheScreen();
  });

  it("leads from the empty state to the form when there are no bottles", async () => {
    await renderApp();

    await pressButton("Add your first bottle");
    await pressButton("Enter manually");

    expect(screen.getByRole("heading", { name: "New bottle" })).toBeOnTheScreen();
  });

  it("summarizes the physical bottles and the total paid when there are bottles", async () => {
    await renderApp({ entries });

    expect(screen.getByRole("group", { name: "wine: 3" })).toBeOnTheScreen();
    expect(screen.getByRole("group", { name: "whiskey: 1" })).toBeOnTheScreen();
    expect(screen.getByRole("group", { name: "total paid: $140" })).toBeOnTheScreen();
  });
});

describe("search", () => {
  it("omits close matches when a bottle matches exactly", async () => {
    await renderApp({ entries: [...entries, buildEntryFixture({ producer: "Margeaux" })] });

    await searchShelf("margaux");

    expect(listShelfProducers()).toEqual(["Margaux"]);
    expect(screen.queryByRole("heading", { name: "Close matches" })).not.toBeOnTheScreen();
  });

  it("lists labeled close matches when nothing matches exactly", async () => {
    await renderApp({ entries });

    await searchShelf("margeaux");

    expect(screen.getByRole("heading", { name: "Close matches" })).toBeOnTheScreen();
    expect(listShelfProducers()).toEqual(["Margaux"]);
  });

  it("resets the search and the chips when Clear filters is pressed on No matches", async () => {
    await renderApp({ entries });
    await chooseOption("Whiskey");
    await searchShelf("zinfandel");
    expect(screen.getByRole("heading", { name: "No matches" })).toBeOnTheScreen();

    await pressButton("Clear filters");

    expect(listShelfProducers()).toEqual(["Ridge", "Ardbeg", "Margaux"]);
  });
});

describe("chips", () => {
  it("combines the filters when a kind and a status are selected", async () => {
    await renderApp({ entries });

    await chooseOption("Wine");
    await toggleCheckbox("Open");

    expect(listShelfProducers()).toEqual(["Margaux"]);
  });

  it("removes the status filter when its chip is pressed again", async () => {
    await renderApp({ entries });
    await toggleCheckbox("Open");

    await toggleCheckbox("Open");

    expect(listShelfProducers()).toEqual(["Ridge", "Ardbeg", "Margaux"]);
  });

  it("keeps the search and the chips after a visit to a bottle", async () => {
    const app = await renderApp({ entries });
    await searchShelf("red");
    await toggleCheckbox("Open");
    await pressButton(/^Margaux,/);
    expect(app.getPathname()).toMatch(/^\/bottles\//);

    await pressButton("Back");

    expect(screen.getByLabelText("Search your shelf")).toHaveDisplayValue("red");
    expect(screen.getByRole("checkbox", { name: "Open" })).toBeChecked();
    expect(listShelfProducers()).toEqual(["Margaux"]);
  });
});

describe("sorts", () => {
  it.each([
    ["Recently added", ["Ridge", "Ardbeg", "Margaux"]],
    ["Producer", ["Ardbeg", "Margaux", "Ridge"]],
    ["Vintage", ["Margaux", "Ridge", "Ardbeg"]],
    ["Rating", ["Margaux", "Ardbeg", "Ridge"]],
    ["Price", ["Ardbeg", "Ridge", "Margaux"]],
  ])("orders the cards when the sort is %s", async (sortLabel, expectedProducers) => {
    await renderApp({ entries });

    await pressButton("Sort");
    await chooseOption(sortLabel);

    expect(listShelfProducers()).toEqual(expectedProducers);
  });
});

it("re-renders no other row when one bottle changes", async () => {
  const [changedEntry, otherEntry] = [
    buildEntryFixture(),
    buildEntryFixture({ kind: "whiskey", photoCount: 1 }),
  ];
  const app = await renderApp({ entries: [changedEntry, otherEntry] });
  await pressButton(/^Casa Ribera/);
  // Every render of the other row resolves its photo.
  const resolveUri = jest.spyOn(app.photoFiles, "resolveUri");

  await chooseOption("Open");

  expect(await app.readStoredEntries()).toContainEqual(
    expect.objectContaining({ bottle: expect.objectContaining({ status: "open" }) }),
  );
  expect(resolveUri).not.toHaveBeenCalled();
});
