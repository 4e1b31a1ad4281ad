import { screen } from "expo-router/testing-library";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { chooseOption, enterProducerAndType, pressButton } from "../helpers/screen-actions";

async function logPour() {
  await pressButton("Log a pour you don't own");
  await enterProducerAndType();
  await pressButton("4 stars");
  await pressButton("Save tasting");
}

it("shows the empty state without tastings", async () => {
  await renderApp({ initialUrl: "/tastings" });

  expect(screen.getByText("Open a bottle and log your first pour.")).toBeOnTheScreen();
});

it("opens Bottle Detail from a tasting", async () => {
  const entry = buildEntryFixture({ tastings: [{}] });
  const app = await renderApp({ entries: [entry], initialUrl: "/tastings" });

  await pressButton(/^Casa Ribera, 4 of 5 stars/);

  expect(app.getPathname()).toBe(`/bottles/${entry.bottle.id}`);
});

it("filters Top rated by kind", async () => {
  const entries = [
    buildEntryFixture({ tastings: [{}] }),
    buildEntryFixture({ kind: "whiskey", tastings: [{}] }),
  ];
  await renderApp({ entries, initialUrl: "/tastings" });

  await chooseOption("Top rated");
  await chooseOption("Whiskey");

  expect(screen.getByTestId("top-rated-card")).toHaveTextContent(/Port Ardan/);
});

it("stores a pour as an empty, unpriced bottle with its tasting", async () => {
  const app = await renderApp({ initialUrl: "/tastings" });

  await logPour();

  const [entry] = await app.readStoredEntries();
  expect(entry).toMatchObject({
    bottle: { producer: "Casa Ribera", status: "empty" },
    tastings: [{ rating: 4 }],
  });
  expect(entry?.bottle.pricePaid).toBeUndefined();
});

it("adds a repeated pour to the existing log when the user agrees", async () => {
  const app = await renderApp({
    entries: [buildEntryFixture({ status: "empty", tastings: [{ rating: 3 }] })],
    initialUrl: "/tastings",
  });
  await logPour();

  await pressButton("Add to its tasting log");

  expect(await app.readStoredEntries()).toMatchObject([
    { tastings: [{ rating: 3 }, { rating: 4 }] },
  ]);
});
