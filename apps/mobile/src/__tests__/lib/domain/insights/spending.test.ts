import { listSpendingCurrencies, sumSpendingByMonth } from "@/lib/domain/insights/spending";
import { buildEntryFixtures, type EntryOverrides } from "../../../helpers/fixtures";

const PURCHASE = { pricePaid: 30, purchaseDate: "2024-03-05" };

function sumSpending(...overrides: EntryOverrides[]) {
  return sumSpendingByMonth(buildEntryFixtures(...overrides), "USD", "2024-03");
}

it("covers the twelve months up to lastMonth, oldest first", () => {
  const { months } = sumSpending(PURCHASE);

  expect([months.length, months[0]?.key, months.at(-1)?.value]).toEqual([12, "2023-04", 30]);
});

it("still counts the finished bottles of a case", () => {
  expect(
    sumSpending({ ...PURCHASE, quantity: 4, finishedDates: ["2024-03-06", "2024-03-07"] }).total,
  ).toBe(180);
});

it("counts each bottle of a finished case once", () => {
  expect(
    sumSpending({ ...PURCHASE, status: "empty", finishedDates: ["2024-03-06", "2024-03-07"] })
      .total,
  ).toBe(60);
});

it("leaves out a bottle that was finished before the recorded purchase", () => {
  expect(sumSpending({ ...PURCHASE, finishedDates: ["2023-01-01"] }).total).toBe(30);
});

it("leaves out other currencies, missing prices and missing dates", () => {
  expect(
    sumSpending({ ...PURCHASE, currency: "EUR" }, { pricePaid: 30 }, { purchaseDate: "2024-03-05" })
      .total,
  ).toBe(0);
});

it("separates the wine amount from the month's total", () => {
  expect(sumSpending(PURCHASE, { ...PURCHASE, kind: "whiskey" }).months.at(-1)).toMatchObject({
    value: 60,
    wineAmount: 30,
  });
});

it("reports a purchase before the period", () => {
  expect(sumSpending({ ...PURCHASE, purchaseDate: "2023-03-31" })).toMatchObject({
    total: 0,
    hasEarlierSpending: true,
  });
});

it("lists only the currencies of dated, priced purchases", () => {
  const entries = buildEntryFixtures({ ...PURCHASE, currency: "EUR" }, PURCHASE, {
    pricePaid: 5,
    currency: "GBP",
  });

  expect(listSpendingCurrencies(entries, "USD")).toEqual(["USD", "EUR"]);
});
