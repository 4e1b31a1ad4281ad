import { screen } from "expo-router/testing-library";
import { getToday } from "@/lib/domain/calendar-date";
import { buildEntryFixtures } from "../helpers/fixtures";
import { renderApp } from "../helpers/render-app";
import { listShelfProducers, pressButton } from "../helpers/screen-actions";

const entries = buildEntryFixtures(
  {
    storageLocation: "Garage",
    pricePaid: 30,
    purchaseDate: getToday(),
    region: "Rioja",
    tastings: [{ rating: 4 }],
  },
  { kind: "whiskey" },
);

it.each([
  ["Red: 1", "Casa Ribera"],
  ["Garage: 1", "Casa Ribera"],
  ["No location: 1", "Port Ardan"],
  ["On hand in USD: $30", "Casa Ribera"],
  ["Rioja: 4.0", "Casa Ribera"],
])("opens the bottles behind the row %s", async (rowLabel, expectedProducer) => {
  await renderApp({ entries, initialUrl: "/insights" });

  await pressButton(rowLabel);

  expect(listShelfProducers()).toEqual([expectedProducer]);
});

it("opens the bottles behind a month of spending", async () => {
  await renderApp({ entries, initialUrl: "/insights" });
  await pressButton("List months");

  await pressButton(/^\w+ \d{4}: \$30$/);

  expect(listShelfProducers()).toEqual(["Casa Ribera"]);
});

it("says which detail would fill an empty card", async () => {
  await renderApp({ entries: buildEntryFixtures({}), initialUrl: "/insights" });

  expect(
    screen.getByText("Enter a price and a purchase date to see your spending by month."),
  ).toBeOnTheScreen();
});
