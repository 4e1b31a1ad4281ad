import { screen } from "expo-router/testing-library";
import { createFixtureId } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  chooseOption,
  listShelfProducers,
  pressButton,
  renderBottleDetail,
} from "../helpers/screen-actions";

jest.mock("react-native-view-shot", () => ({ captureRef: async () => "file:///cache/card.jpg" }));

describe("content", () => {
  it("shows every field when all of them have a value", async () => {
    await renderBottleDetail({
      kind: "whiskey",
      name: "Cask Strength",
      region: "Islay",
      proof: 114,
      ageYears: 12,
      sizeMl: 700,
      pricePaid: 64.5,
      purchaseDate: "2023-12-31",
      quantity: 2,
      notes: "A gift",
    });

    expect(screen.getByRole("heading", { name: "Port Ardan" })).toBeOnTheScreen();
    expect(screen.getByText("Cask Strength")).toBeOnTheScreen();
    expect(screen.getByText("Scotch single malt · Islay")).toBeOnTheScreen();
    const facts = [
      "Proof: 114",
      "Age: 12 years",
      "Size: 700 ml",
      "Paid: $64.50",
      /^Bought: (Dec 31,|31 Dec) 2023$/,
      "Quantity: 2",
      "Notes: A gift",
    ];
    for (const name of facts) expect(screen.getByRole("group", { name })).toBeOnTheScreen();
  });

  it("opens the photo viewer when a photo in the carousel is pressed", async () => {
    await renderBottleDetail({ photoCount: 2 });

    await pressButton("Photo 2 of 2");

    expect(screen.getByRole("img", { name: "Photo 2 of 2" })).toBeOnTheScreen();
  });

  it("shows the not-found state with a link to the Shelf when the id is unknown", async () => {
    const app = await renderApp({ initialUrl: `/bottles/${createFixtureId()}` });
    expect(screen.getByRole("heading", { name: "Bottle not found" })).toBeOnTheScreen();

    await pressButton("Go to the Shelf");

    expect(app.getPathname()).toBe("/");
  });
});

describe("status", () => {
  it("stores the status when Open is chosen on the status control", async () => {
    const app = await renderBottleDetail();

    await chooseOption("Open");

    expect(screen.getByRole("radio", { name: "Open" })).toBeChecked();
    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { status: "open" } }]);
  });

  it.each([
    ["Finish bottle", () => pressButton("Finish bottle")],
    ["Empty", () => chooseOption("Empty")],
  ])("finishes one of 6 bottles when %s is pressed", async (_label, finishBottle) => {
    const app = await renderBottleDetail({ status: "open", quantity: 6 });

    await finishBottle();

    expect(screen.getByText("1 finished, 5 sealed left")).toBeOnTheScreen();
    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { status: "sealed", quantity: 5 } },
    ]);
  });

  it("restores the status and the quantity when Undo is pressed", async () => {
    const app = await renderBottleDetail({ status: "open", quantity: 6 });
    await pressButton("Finish bottle");

    await pressButton("Undo");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { status: "open", quantity: 6 } },
    ]);
  });
});

describe("share", () => {
  it("omits the price when the bottle is shared as text", async () => {
    const app = await renderBottleDetail({ vintage: 2019, pricePaid: 32.5 });
    await pressButton("Share");

    await pressButton("Share as text");

    expect(app.shareSheet.sharedTexts).toEqual(["Casa Ribera 2019\nRed\n750 ml"]);
  });

  it("sends a card without the price when the bottle is shared as an image", async () => {
    const app = await renderBottleDetail({ vintage: 2019, pricePaid: 32.5 });
    await pressButton("Share");
    const dialog = screen.getByLabelText("Share this bottle");
    expect(dialog).toHaveTextContent(/Casa Ribera 2019/);
    expect(dialog).not.toHaveTextContent(/32\.5/);

    await pressButton("Share as image");

    expect(app.shareSheet.sharedFiles).toEqual([
      { uri: "file:///cache/card.jpg", mimeType: "image/jpeg" },
    ]);
  });
});

describe("delete", () => {
  async function openDeleteDialog() {
    await pressButton("More actions");
    await pressButton("Delete bottle");
  }

  it("removes the bottle and its photo files when the deletion is confirmed", async () => {
    const app = await renderBottleDetail({ photoCount: 1 });
    await openDeleteDialog();

    await pressButton("Delete");

    expect(app.getPathname()).toBe("/");
    expect(listShelfProducers()).toEqual([]);
    expect(await app.readStoredEntries()).toEqual([]);
    expect(app.photoFiles.listLocalUris()).toEqual([]);
  });

  it("keeps the bottle when the deletion is canceled", async () => {
    const app = await renderBottleDetail();
    await openDeleteDialog();

    await pressButton("Cancel");

    expect(await app.readStoredEntries()).toEqual([app.entry]);
  });
});
