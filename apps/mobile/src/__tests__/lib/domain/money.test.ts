import { formatPrice, formatTotal } from "@/lib/domain/money";

describe("formatPrice", () => {
  it.each([
    ["USD", "$64.00"],
    ["JPY", "¥64"],
  ])("uses the fraction digits of %s", (currency, expectedText) => {
    expect(formatPrice({ currency, amount: 64 })).toBe(expectedText);
  });
});

describe("formatTotal", () => {
  it("omits the cents when the amount is whole", () => {
    expect(formatTotal({ currency: "USD", amount: 3184 })).toBe("$3,184");
  });

  it("shows the cents when the amount has a fraction", () => {
    expect(formatTotal({ currency: "USD", amount: 3184.5 })).toBe("$3,184.50");
  });
});
