import * as fc from "fast-check";
import { BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import { summarizeShelf } from "@/lib/domain/shelf-summary";
import { buildEntryFixture, type EntryOverrides } from "../../helpers/fixtures";

function summarizeBottles(bottles: EntryOverrides[], defaultCurrency = "USD") {
  return summarizeShelf(bottles.map(buildEntryFixture), defaultCurrency);
}

describe("counts", () => {
  it("counts an open record with quantity 12 as 1 open and 11 sealed", () => {
    const { countByStatus } = summarizeBottles([{ status: "open", quantity: 12 }]);
    expect(countByStatus).toEqual({ sealed: 11, open: 1, empty: 0 });
  });

  it("counts sealed and open bottles by kind", () => {
    const { countByKind } = summarizeBottles([
      { quantity: 6 },
      { kind: "whiskey", status: "open", quantity: 2 },
    ]);
    expect(countByKind).toEqual({ wine: 6, whiskey: 2 });
  });

  it("counts empty bottles by status only", () => {
    expect(summarizeBottles([{ status: "empty", quantity: 3 }])).toMatchObject({
      countByKind: { wine: 0, whiskey: 0 },
      countByStatus: { sealed: 0, open: 0, empty: 3 },
    });
  });

  it("counts every physical bottle in exactly one status", () => {
    const bottleArbitrary = fc.record({
      status: fc.constantFrom(...BOTTLE_STATUSES),
      quantity: fc.integer({ min: 1, max: 9999 }),
    });
    fc.assert(
      fc.property(fc.array(bottleArbitrary), (bottles) => {
        const { sealed, open, empty } = summarizeBottles(bottles).countByStatus;
        expect(sealed + open + empty).toBe(
          bottles.reduce((sum, { quantity }) => sum + quantity, 0),
        );
      }),
      { seed: 1 },
    );
  });
});

describe("total paid", () => {
  it("sums price times quantity over every record, empty ones included", () => {
    const { totalsPaid } = summarizeBottles([
      { pricePaid: 32, quantity: 6 },
      { pricePaid: 8, status: "empty" },
    ]);
    expect(totalsPaid).toEqual([{ currency: "USD", amount: 200 }]);
  });

  it("keeps one total per currency, with the default currency first", () => {
    const { totalsPaid } = summarizeBottles(
      [
        { pricePaid: 10, currency: "USD" },
        { pricePaid: 20, currency: "EUR" },
        { pricePaid: 3000, currency: "JPY" },
      ],
      "JPY",
    );
    expect(totalsPaid).toEqual([
      { currency: "JPY", amount: 3000 },
      { currency: "EUR", amount: 20 },
      { currency: "USD", amount: 10 },
    ]);
  });

  it("has no total when no bottle has a price", () => {
    expect(summarizeBottles([{}]).totalsPaid).toEqual([]);
  });

  it("has a total of 0 when the only price is 0", () => {
    expect(summarizeBottles([{ pricePaid: 0 }]).totalsPaid).toEqual([
      { currency: "USD", amount: 0 },
    ]);
  });

  it("equals the sum in whole cents for any prices", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(100_000_000), { minLength: 1 }), (pricesInCents) => {
        const bottles = pricesInCents.map((cents) => ({ pricePaid: cents / 100, quantity: 3 }));
        const expectedCents = pricesInCents.reduce((sum, cents) => sum + cents * 3, 0);
        expect(summarizeBottles(bottles).totalsPaid[0]?.amount).toBe(expectedCents / 100);
      }),
      { seed: 1 },
    );
  });
});
