import { fireEvent, screen } from "expo-router/testing-library";
import type { EntryOverrides } from "../helpers/fixtures";
import {
  advanceTime,
  enterText,
  pressButton,
  renderBottleDetail,
  toggleCheckbox,
} from "../helpers/screen-actions";

async function renderTastingEntry(overrides: EntryOverrides = { status: "open" }) {
  const app = await renderBottleDetail(overrides);
  await pressButton("Log tasting");
  return app;
}

describe("rating", () => {
  it("asks for a rating when Save is pressed without one", async () => {
    await renderTastingEntry();

    await pressButton("Save tasting");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a rating");
  });

  it("subtracts half a star when the selected star is pressed again", async () => {
    await renderTastingEntry();

    await pressButton("5 stars");
    await pressButton("5 stars");

    expect(screen.getByText("Loved it")).toBeOnTheScreen();
  });

  it("adds half a star on the screen reader's increment action", async () => {
    await renderTastingEntry();
    await pressButton("3 stars");

    fireEvent(screen.getByLabelText("Rating"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await advanceTime();

    expect(screen.getByLabelText("Rating")).toHaveAccessibilityValue({
      text: "3.5 of 5 stars, Very good",
    });
  });
});

it("appends a descriptor that suits the type to the typed text", async () => {
  await renderTastingEntry({ kind: "whiskey", type: "bourbon", status: "open" });
  await enterText("Nose", "Old books");

  await toggleCheckbox("Caramel nose");

  expect(screen.getByLabelText("Nose")).toHaveDisplayValue("Old books, caramel");
});

describe("on a sealed bottle", () => {
  it("stores nothing and keeps the text when the prompt is canceled", async () => {
    const app = await renderTastingEntry({ status: "sealed" });
    await pressButton("4 stars");
    await enterText("Palate", "Silky");
    await pressButton("Save tasting");

    await pressButton("Cancel");

    expect(app.storage.writtenKeys).toEqual([]);
    expect(screen.getByLabelText("Palate")).toHaveDisplayValue("Silky");
  });

  it("follows the quantity rule when the bottle was opened and finished", async () => {
    const app = await renderTastingEntry({ status: "sealed", quantity: 6 });
    await pressButton("4 stars");
    await pressButton("Save tasting");

    await pressButton("Opened and finished it");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { status: "sealed", quantity: 5 }, tastings: [{ rating: 4 }] },
    ]);
  });
});

describe("the log on Bottle Detail", () => {
  it("lists the newest tasting first", async () => {
    await renderBottleDetail({
      tastings: [
        { date: "2023-01-01", nose: "Older" },
        { date: "2024-01-01", nose: "Newer" },
      ],
    });

    expect(screen.getAllByTestId("tasting-log-entry")[0]).toHaveTextContent(/Newer/);
  });

  it("updates the average after a tasting is edited", async () => {
    await renderBottleDetail({ tastings: [{ rating: 4 }] });
    await pressButton(/^4 of 5 stars/);

    await pressButton("2 stars");
    await pressButton("Save tasting");

    expect(screen.getByRole("group", { name: "Average rating: 2.0" })).toBeOnTheScreen();
  });

  it("deletes only the confirmed tasting", async () => {
    const app = await renderBottleDetail({ tastings: [{ rating: 4 }, { rating: 3 }] });
    await pressButton(/^4 of 5 stars/);

    await pressButton("Delete tasting");
    await pressButton("Delete");

    expect(await app.readStoredEntries()).toMatchObject([{ tastings: [{ rating: 3 }] }]);
  });
});
