import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildEntryFixture } from "../helpers/fixtures";
import {
  advanceTime,
  blurField,
  chooseOption,
  enterText,
  enterProducerAndType,
  pressButton,
  renderBottleDetail,
  renderNewBottleForm,
} from "../helpers/screen-actions";

describe("saving", () => {
  it("stores the defaults when only the required fields are entered", async () => {
    const app = await renderNewBottleForm({ settings: { defaultCurrency: "EUR" } });
    await enterProducerAndType();

    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([
      {
        bottle: {
          producer: "Casa Ribera",
          sizeMl: 750,
          quantity: 1,
          status: "sealed",
          currency: "EUR",
        },
      },
    ]);
  });

  it("shows the price on Bottle Detail when it was typed with a decimal comma", async () => {
    await renderNewBottleForm();
    await enterProducerAndType();
    await enterText("Price per bottle", "32,50");

    await pressButton("Save");

    expect(screen.getByRole("group", { name: "Paid: $32.50" })).toBeOnTheScreen();
  });

  it("stores proof when the strength is typed as ABV", async () => {
    const app = await renderNewBottleForm({ settings: { proofUnit: "abv" } });
    await chooseOption("Whiskey");
    await enterText("Producer", "Port Ardan");
    await chooseOption("Rye");
    await enterText("ABV (%)", "46,3");

    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { proof: 92.6 } }]);
  });

  it("stores one bottle when Save is tapped twice", async () => {
    const app = await renderNewBottleForm();
    await enterProducerAndType();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await app.readStoredEntries()).toHaveLength(1);
  });

  it("returns to the updated Bottle Detail when an edit is saved", async () => {
    await renderBottleDetail();
    await pressButton("Edit");
    await chooseOption("Other size");
    await enterText("Size in ml", "620");

    await pressButton("Save");

    expect(screen.getByRole("group", { name: "Size: 620 ml" })).toBeOnTheScreen();
  });
});

describe("validation", () => {
  it("shows the error and disables Save when a value is out of range", async () => {
    await renderNewBottleForm();

    await enterText("Quantity", "10000");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a quantity from 1 to 9,999");
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("removes the error and enables Save when the value is corrected", async () => {
    await renderNewBottleForm();
    await enterText("Quantity", "10000");

    await enterText("Quantity", "10");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });

  it("defers the error of an incomplete vintage until the field loses focus", async () => {
    await renderNewBottleForm();
    await enterText("Vintage", "20");
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

    await blurField("Vintage");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Enter a year from 1800/);
  });

  it("shows the errors of untouched required fields when Save is pressed", async () => {
    const app = await renderNewBottleForm();

    await pressButton("Save");

    expect(screen.getByRole("alert", { name: "Enter the producer" })).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: "Choose a type" })).toBeOnTheScreen();
    expect(await app.readStoredEntries()).toEqual([]);
  });
});

describe("kind change", () => {
  it("resets the type when the kind changes", async () => {
    await renderNewBottleForm();
    await chooseOption("Red");

    await chooseOption("Whiskey");
    await chooseOption("Wine");

    expect(screen.getByRole("radio", { name: "Red" })).not.toBeChecked();
  });

  it("keeps the vintage when the kind changes to whiskey and back", async () => {
    await renderNewBottleForm();
    await enterText("Vintage", "2019");

    await chooseOption("Whiskey");
    await chooseOption("Wine");

    expect(screen.getByLabelText("Vintage")).toHaveDisplayValue("2019");
  });

  it("saves a whiskey without a vintage when the hidden vintage is invalid", async () => {
    const app = await renderNewBottleForm();
    await enterText("Producer", "Port Ardan");
    await enterText("Vintage", "9999");
    await chooseOption("Whiskey");
    await chooseOption("Rye");

    await pressButton("Save");

    const [entry] = await app.readStoredEntries();
    expect(entry?.bottle.kind).toBe("whiskey");
    expect(entry?.bottle.vintage).toBeUndefined();
  });
});

describe("autocomplete", () => {
  it.each([
    ["Producer", "cas", "Casa Ribera"],
    ["Region", "rio", "Rioja"],
  ])("fills %s from the collection when a completion is chosen", async (label, prefix, value) => {
    await renderNewBottleForm({ entries: [buildEntryFixture({ region: "Rioja" })] });
    await enterText(label, prefix);

    await pressButton(`Use ${value}`);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  });
});

describe("unsaved changes", () => {
  it("closes without a prompt when nothing has changed", async () => {
    const app = await renderNewBottleForm();

    await pressButton("Close");

    expect(app.getPathname()).toBe("/");
  });

  it("keeps the text when back navigation is answered with Keep editing", async () => {
    await renderNewBottleForm();
    await enterText("Producer", "Casa Ribera");
    act(() => router.back());
    await advanceTime();

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("Casa Ribera");
  });

  it("closes without storing when Discard is chosen", async () => {
    const app = await renderNewBottleForm();
    await enterProducerAndType();
    await pressButton("Close");

    await pressButton("Discard");

    expect(app.getPathname()).toBe("/");
    expect(await app.readStoredEntries()).toEqual([]);
  });
});
