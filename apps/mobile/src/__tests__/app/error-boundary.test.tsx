import { screen } from "expo-router/testing-library";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { pressButton } from "../helpers/screen-actions";

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

/** Opens a bottle whose photo carousel throws until `Pager` is given another implementation. */
async function openFailingScreen() {
  const Pager = jest.fn((): null => {
    throw new Error("simulated render failure in Pager");
  });
  await renderApp({ entries: [buildEntryFixture({ photoCount: 1 })], services: { Pager } });
  await pressButton(/^Casa Ribera,/);
  return { Pager };
}

it("shows the error state when a screen throws during render", async () => {
  await openFailingScreen();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

it("shows the collection again when Try again follows a transient error", async () => {
  const { Pager } = await openFailingScreen();
  Pager.mockImplementation(() => null);

  await pressButton("Try again");

  expect(screen.getByText("Casa Ribera")).toBeOnTheScreen();
});
