import { listDrinkSoon, listOpenLongest } from "@/lib/domain/insights/timing";
import { buildEntryFixtures } from "../../../helpers/fixtures";

it("lists wines on hand that are due, then overdue", () => {
  const entries = buildEntryFixtures(
    { drinkWindowEndYear: 2025 },
    { drinkWindowEndYear: 2027 },
    { drinkWindowEndYear: 2028 },
    { drinkWindowEndYear: 2027, status: "empty" },
    {},
  );

  expect(listDrinkSoon(entries, 2027).map(({ bottle }) => bottle.drinkWindowEndYear)).toEqual([
    2027, 2025,
  ]);
});

it("lists open bottles with a date, earliest first", () => {
  const entries = buildEntryFixtures(
    { status: "open", openedDate: "2024-02-01" },
    { status: "open" },
    { status: "open", openedDate: "2023-01-01" },
  );

  expect(listOpenLongest(entries).map(({ bottle }) => bottle.openedDate)).toEqual([
    "2023-01-01",
    "2024-02-01",
  ]);
});
