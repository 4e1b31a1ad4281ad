import { parseDecimal, parseWholeNumber } from "@/lib/domain/parse-number";

describe("parseDecimal", () => {
  it.each([
    ["32", 32],
    ["32.50", 32.5],
    ["32,50", 32.5],
    [",5", 0.5],
    ["32.", 32],
    ["1.234,56", 1234.56],
    ["1 234,56", 1234.56],
    ["1,234.56", 1234.56],
    ["1’234.56", 1234.56],
    ["1,000,000", 1_000_000],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it("returns undefined when the text is blank", () => {
    expect(parseDecimal("  ")).toBeUndefined();
  });

  it.each(["abc", "12abc", "1e3", "0x10", "Infinity", "1.2.3", "."])(
    "returns NaN for %j",
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );
});

describe("parseWholeNumber", () => {
  it.each(["1500", "1,500", "1.500"])("parses %j as 1500", (text) => {
    expect(parseWholeNumber(text)).toBe(1500);
  });
});
