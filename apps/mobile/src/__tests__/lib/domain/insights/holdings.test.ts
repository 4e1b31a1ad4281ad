import {
  countByLocation,
  countByType,
  countUnpricedOnHand,
  sumValueOnHand,
} from "@/lib/domain/insights/holdings";
import { buildEntryFixtures } from "../../../helpers/fixtures";

it("counts the physical bottles on hand by type, largest first", () => {
  const entries = buildEntryFixtures(
    { type: "white" },
    { quantity: 6, status: "open" },
    { type: "rosé", status: "empty" },
  );

  expect(countByType(entries)).toMatchObject([
    { label: "Red", value: 6 },
    { label: "White", value: 1 },
  ]);
});

it("joins spellings of a location and lists unlocated bottles last", () => {
  const entries = buildEntryFixtures(
    { quantity: 9 },
    { storageLocation: "Garage" },
    { storageLocation: "Garage" },
    { storageLocation: "garage" },
  );

  expect(countByLocation(entries)).toMatchObject([
    { label: "Garage", value: 3 },
    { label: "No location", value: 9 },
  ]);
});

it("has no locations when no bottle has one", () => {
  expect(countByLocation(buildEntryFixtures({}))).toEqual([]);
});

it("totals the value on hand per currency, the default first", () => {
  const entries = buildEntryFixtures(
    { pricePaid: 20, currency: "EUR" },
    { pricePaid: 0.1, quantity: 3 },
    { pricePaid: 99, status: "empty" },
    {},
  );

  expect(sumValueOnHand(entries, "USD")).toMatchObject([
    { key: "USD", value: 0.3 },
    { key: "EUR", value: 20 },
  ]);
});

it("counts a missing price as unpriced, but not a price of 0", () => {
  expect(countUnpricedOnHand(buildEntryFixtures({ quantity: 2 }, { pricePaid: 0 }))).toBe(2);
});
