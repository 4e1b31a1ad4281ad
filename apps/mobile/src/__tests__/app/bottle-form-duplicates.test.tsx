import { screen, within } from "expo-router/testing-library";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  chooseOption,
  enterText,
  enterProducerAndType,
  pressButton,
  renderNewBottleForm,
} from "../helpers/screen-actions";

const PROMPT_TITLE = "Add as another bottle or increase quantity?";

const existing = buildEntryFixture({ quantity: 6 });

/** The prompt lists its primary action first. */
function getPrimaryAction() {
  return within(screen.getByLabelText(PROMPT_TITLE)).getAllByRole("button")[0];
}

async function enterDuplicate() {
  const app = await renderNewBottleForm({ entries: [existing] });
  await enterProducerAndType();
  return app;
}

describe("a new bottle", () => {
  it("adds to the existing record when Increase quantity is chosen", async () => {
    const app = await enterDuplicate();
    await enterText("Quantity", "2");
    await pressButton("Save");

    await pressButton("Increase quantity");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { id: existing.bottle.id, quantity: 8 } },
    ]);
  });

  it("stores a second record when Add as another bottle is chosen", async () => {
    const app = await enterDuplicate();
    await pressButton("Save");

    await pressButton("Add as another bottle");

    const entries = await app.readStoredEntries();
    expect(entries).toHaveLength(2);
    expect(entries).toContainEqual(existing);
  });

  it("returns to the form without storing when the prompt is canceled", async () => {
    const app = await enterDuplicate();
    await pressButton("Save");

    await pressButton("Cancel");

    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("Casa Ribera");
    expect(await app.readStoredEntries()).toEqual([existing]);
  });

  it.each([
    ["Increase quantity", "750 ml"],
    ["Add as another bottle", "1500 ml"],
  ])("makes %s primary when the size is %s against a stored 750 ml", async (action, size) => {
    await enterDuplicate();
    await chooseOption(size);

    await pressButton("Save");

    expect(getPrimaryAction()).toHaveAccessibleName(action);
  });

  it("shows the difference and what a merge would not keep when the size differs", async () => {
    await enterDuplicate();
    await chooseOption("375 ml");

    await pressButton("Save");

    expect(
      screen.getByRole("group", { name: "Size: 750 ml on your shelf, 375 ml for this one" }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Increasing the quantity won't keep: size (375 ml)."),
    ).toBeOnTheScreen();
  });
});

describe("an edited bottle", () => {
  it("saves without a prompt when producer, name and vintage are unchanged", async () => {
    const edited = buildEntryFixture();
    await renderApp({ entries: [existing, edited], initialUrl: `/bottles/${edited.bottle.id}` });
    await pressButton("Edit");
    await enterText("Quantity", "3");

    await pressButton("Save");

    expect(screen.queryByRole("heading", { name: PROMPT_TITLE })).not.toBeOnTheScreen();
    expect(screen.getByRole("group", { name: "Quantity: 3" })).toBeOnTheScreen();
  });

  it("merges into the matching record and opens it when Increase quantity is chosen", async () => {
    const edited = buildEntryFixture({ producer: "Casa Rivera" });
    const app = await renderApp({
      entries: [existing, edited],
      initialUrl: `/bottles/${edited.bottle.id}`,
    });
    await pressButton("Edit");
    await enterText("Producer", "Casa Ribera");
    await pressButton("Save");

    await pressButton("Increase quantity");

    expect(app.getPathname()).toBe(`/bottles/${existing.bottle.id}`);
    expect(await app.readStoredEntries()).toMatchObject([{ bottle: { quantity: 7 } }]);
  });
});
