import { fireEvent, screen, within } from "expo-router/testing-library";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import { SHARD_KEYS } from "@/lib/store/shard";
import { buildEntryFixture, buildWishlistItemFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { advanceTime, enterText, pressButton, renderBottleDetail } from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

function renderWishlist(items: Partial<WishlistItem>[], entries?: BottleEntry[]) {
  return renderApp({
    wishlist: items.map(buildWishlistItemFixture),
    entries,
    initialUrl: "/wishlist",
  });
}

it("orders items by priority, then newest first", async () => {
  await renderWishlist([
    { producer: "Low", priority: "low" },
    { producer: "Older", createdAt: "2023-01-01T00:00:00.000Z" },
    { producer: "Newer" },
    { producer: "High", priority: "high" },
  ]);

  const producers = screen
    .getAllByTestId("wishlist-card")
    .map((card) => within(card).getByText(/^(Low|Older|Newer|High)$/).props.children);

  expect(producers).toEqual(["High", "Newer", "Older", "Low"]);
});

it("saves an item that has only a producer", async () => {
  const app = await renderWishlist([]);
  await pressButton("Add to wishlist");

  await enterText("Producer", "Old Tanner");
  await pressButton("Save");

  expect(await app.readStoredWishlist()).toMatchObject([
    { producer: "Old Tanner", priority: "normal" },
  ]);
});

it("prefills an item from Bottle Detail", async () => {
  const app = await renderBottleDetail({ name: "Reserva", vintage: 2019 });
  await pressButton("More actions");

  await pressButton("Add to wishlist");
  await pressButton("Save");

  expect(await app.readStoredWishlist()).toMatchObject([
    { producer: "Casa Ribera", name: "Reserva", vintage: 2019 },
  ]);
});

describe("search", () => {
  it("lists a matching bottle that the user had, with its rating", async () => {
    await renderWishlist(
      [{}],
      [buildEntryFixture({ kind: "whiskey", status: "empty", tastings: [{ rating: 4.5 }] })],
    );

    await enterText("Search wishlist and shelf", "ardan");

    expect(
      screen.getByRole("button", { name: /^Port Ardan.*empty, rated 4\.5$/ }),
    ).toBeOnTheScreen();
  });

  it("shows No matches when neither the wishlist nor the shelf has one", async () => {
    await renderWishlist([{}]);

    await enterText("Search wishlist and shelf", "zzzz");
    await advanceTime(500);

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  it("restores both items when two quick deletions are each undone", async () => {
    const app = await renderWishlist([{ producer: "First" }, { producer: "Second" }]);
    await pressButton("Delete First");
    await pressButton("Delete Second");

    for (const undoButton of screen.getAllByRole("button", { name: "Undo" }))
      fireEvent.press(undoButton);
    await advanceTime();

    expect(await app.readStoredWishlist()).toMatchObject([
      { producer: "First" },
      { producer: "Second" },
    ]);
  });

  it("gives each deletion its own 5 seconds", async () => {
    await renderWishlist([{ producer: "First" }, { producer: "Second" }]);
    await pressButton("Delete First");
    await advanceTime(3000);
    await pressButton("Delete Second");

    await advanceTime(2000);

    expect(screen.queryByText("Deleted First")).not.toBeOnTheScreen();
    expect(screen.getByText("Deleted Second")).toBeOnTheScreen();
  });

  it("deletes an item from its form, without a swipe", async () => {
    const app = await renderWishlist([{}]);
    await pressButton("Casa Ribera, Wine");

    await pressButton("Delete from wishlist");

    expect(await app.readStoredWishlist()).toEqual([]);
  });
});

describe("Got it", () => {
  it("carries the note over and records the source", async () => {
    const app = await renderWishlist([{ note: "For the anniversary" }]);

    await pressButton(/^Got it/);
    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { notes: "For the anniversary", source: "wishlist" } },
    ]);
  });

  it("keeps the item when the form is closed", async () => {
    const app = await renderWishlist([{}]);

    await pressButton(/^Got it/);
    await pressButton("Close");

    expect(await app.readStoredWishlist()).toHaveLength(1);
  });

  it("keeps the item when the bottle cannot be saved", async () => {
    const app = await renderWishlist([{}]);
    for (const key of SHARD_KEYS) app.storage.failingWriteKeys.add(key);

    await pressButton(/^Got it/);
    await pressButton("Save");

    expect(await app.readStoredWishlist()).toHaveLength(1);
  });

  it("removes the item when the quantity of a duplicate is increased", async () => {
    const app = await renderWishlist([{}], [buildEntryFixture()]);
    await pressButton(/^Got it/);
    await pressButton("Save");

    await pressButton("Increase quantity");

    expect(await app.readStoredWishlist()).toEqual([]);
  });
});
