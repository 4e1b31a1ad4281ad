import { fireEvent, screen } from "expo-router/testing-library";
import { darkColors } from "@/lib/theme/colors";
import { readStoredState } from "../helpers/create-test-collection";
import { buildEntryFixture } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import {
  advanceTime,
  chooseOption,
  enterText,
  openTab,
  pressButton,
  renderNewBottleForm,
} from "../helpers/screen-actions";

it("changes no bottle when the default currency changes", async () => {
  const app = await renderApp({
    entries: [buildEntryFixture({ pricePaid: 32 })],
    initialUrl: "/settings",
  });

  await pressButton("Default currency: USD");
  await chooseOption("EUR, Euro");

  expect((await readStoredState(app.storage)).settings.defaultCurrency).toBe("EUR");
  expect(await app.readStoredEntries()).toMatchObject([{ bottle: { currency: "USD" } }]);
});

it("shows strength as ABV on the Shelf after ABV is chosen", async () => {
  await renderApp({
    entries: [buildEntryFixture({ kind: "whiskey", proof: 92 })],
    initialUrl: "/settings",
  });

  await pressButton("Strength: US proof");
  await chooseOption("ABV %");
  await openTab("Shelf");

  expect(screen.getByText("46% ABV")).toBeOnTheScreen();
});

it("stores a strength typed as ABV as proof", async () => {
  const app = await renderNewBottleForm({ settings: { proofUnit: "abv" } });
  await chooseOption("Whiskey");
  await chooseOption("Rye");
  await enterText("Producer", "Iron Mill");

  await enterText("ABV (%)", "46,3");
  await pressButton("Save");

  expect(await app.readStoredEntries()).toMatchObject([{ bottle: { proof: 92.6 } }]);
});

it("uses the dark colors after Dark is chosen", async () => {
  await renderApp({ initialUrl: "/settings" });

  await pressButton("Appearance: System");
  await chooseOption("Dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: darkColors.onSurface,
  });
});

it("stores the analytics choice", async () => {
  const app = await renderApp({ initialUrl: "/settings" });

  fireEvent.press(screen.getByRole("switch", { name: "Opt out of analytics", checked: true }));
  await advanceTime();

  expect((await readStoredState(app.storage)).settings.analyticsEnabled).toBe(true);
});

it("offers no sign-in in a build without a server address", async () => {
  await renderApp({ initialUrl: "/settings", services: { server: undefined } });

  expect(screen.queryByRole("button", { name: "Sign in" })).not.toBeOnTheScreen();
});
