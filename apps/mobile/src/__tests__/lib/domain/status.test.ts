import { BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import { applyStatus } from "@/lib/domain/status";

describe("applyStatus", () => {
  it("leaves 1 sealed when an open bottle with quantity 2 is finished", () => {
    expect(applyStatus({ status: "open", quantity: 2 }, "empty")).toEqual({
      status: "sealed",
      quantity: 1,
    });
  });

  it("leaves 5 sealed when a sealed bottle with quantity 6 is marked empty", () => {
    expect(applyStatus({ status: "sealed", quantity: 6 }, "empty")).toEqual({
      status: "sealed",
      quantity: 5,
    });
  });

  it("keeps the quantity when a record that is already empty is marked empty", () => {
    expect(applyStatus({ status: "empty", quantity: 3 }, "empty")).toEqual({
      status: "empty",
      quantity: 3,
    });
  });

  it("keeps the quantity when a bottle is opened", () => {
    expect(applyStatus({ status: "sealed", quantity: 6 }, "open")).toEqual({
      status: "open",
      quantity: 6,
    });
  });

  it.each(BOTTLE_STATUSES.flatMap((from) => BOTTLE_STATUSES.map((to) => [from, to] as const)))(
    "changes %s to %s when the quantity is 1",
    (from, to) => {
      expect(applyStatus({ status: from, quantity: 1 }, to)).toEqual({ status: to, quantity: 1 });
    },
  );
});
