import { BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import { applyStatus } from "@/lib/domain/status";

const TODAY = "2024-03-10";

describe("applyStatus", () => {
  it("leaves 1 sealed when an open bottle with quantity 2 is finished", () => {
    expect(applyStatus({ status: "open", quantity: 2 }, "empty", TODAY)).toMatchObject({
      status: "sealed",
      quantity: 1,
    });
  });

  it("leaves 5 sealed when a sealed bottle with quantity 6 is marked empty", () => {
    expect(applyStatus({ status: "sealed", quantity: 6 }, "empty", TODAY)).toMatchObject({
      status: "sealed",
      quantity: 5,
    });
  });

  it("keeps the quantity when a record that is already empty is marked empty", () => {
    expect(applyStatus({ status: "empty", quantity: 3 }, "empty", TODAY)).toMatchObject({
      status: "empty",
      quantity: 3,
    });
  });

  it("keeps the quantity when a bottle is opened", () => {
    expect(applyStatus({ status: "sealed", quantity: 6 }, "open", TODAY)).toMatchObject({
      status: "open",
      quantity: 6,
    });
  });

  it.each(BOTTLE_STATUSES.flatMap((from) => BOTTLE_STATUSES.map((to) => [from, to] as const)))(
    "changes %s to %s when the quantity is 1",
    (from, to) => {
      expect(applyStatus({ status: from, quantity: 1 }, to, TODAY)).toMatchObject({
        status: to,
        quantity: 1,
      });
    },
  );
});

describe("history", () => {
  it("records the date when a bottle is opened", () => {
    expect(applyStatus({ status: "sealed", quantity: 1 }, "open", TODAY).openedDate).toBe(TODAY);
  });

  it("resets the level and opening date when one bottle of a case is finished", () => {
    const before = {
      status: "open",
      quantity: 6,
      fillPercent: 25,
      openedDate: "2024-03-01",
    } as const;

    expect(applyStatus({ ...before, finishedDates: ["2024-01-01"] }, "empty", TODAY)).toEqual({
      status: "sealed",
      quantity: 5,
      finishedDates: ["2024-01-01", TODAY],
    });
  });

  it("removes the finish when an empty bottle is resealed on the same day", () => {
    expect(
      applyStatus({ status: "empty", quantity: 1, finishedDates: [TODAY] }, "sealed", TODAY)
        .finishedDates,
    ).toBeUndefined();
  });

  it("keeps the finish when an empty bottle is restocked later", () => {
    expect(
      applyStatus({ status: "empty", quantity: 1, finishedDates: ["2024-01-01"] }, "sealed", TODAY)
        .finishedDates,
    ).toEqual(["2024-01-01"]);
  });
});
