import * as fc from "fast-check";
import type { ProofUnit } from "@/lib/domain/settings";
import {
  parseBottleForm,
  toBottleFormValues,
  type BottleFormValues,
} from "@/lib/forms/bottle-form";
import { buildBottleInputFixture } from "../../helpers/fixtures";

type Values = Partial<BottleFormValues>;

const SETTINGS = { defaultCurrency: "EUR", proofUnit: "proof" } as const;
const WHISKEY: Values = { kind: "whiskey", type: "bourbon" };

function parseValues(overrides: Values, proofUnit: ProofUnit = "proof") {
  const values = toBottleFormValues(buildBottleInputFixture(), [], SETTINGS);
  return parseBottleForm({ ...values, ...overrides }, { today: "2025-06-15", proofUnit });
}

function getOutput(overrides: Values, proofUnit?: ProofUnit) {
  const result = parseValues(overrides, proofUnit);
  if (!result.isValid)
    throw new Error(`values must be valid, received ${JSON.stringify(result.issues)}`);
  return result.output;
}

function getIssues(overrides: Values, proofUnit?: ProofUnit) {
  const result = parseValues(overrides, proofUnit);
  return result.isValid ? {} : result.issues;
}

describe("toBottleFormValues", () => {
  it("defaults to 750 ml, quantity 1, sealed and the default currency for a new bottle", () => {
    expect(toBottleFormValues({}, [], SETTINGS)).toMatchObject({
      sizeMl: "750",
      quantity: "1",
      status: "sealed",
      currency: "EUR",
      type: undefined,
    });
  });

  it("keeps the bottle's currency when the default differs", () => {
    expect(toBottleFormValues({ currency: "JPY" }, [], SETTINGS).currency).toBe("JPY");
  });

  it("shows half the proof when the unit is ABV", () => {
    expect(toBottleFormValues({ proof: 92.6 }, [], { ...SETTINGS, proofUnit: "abv" }).proof).toBe(
      "46.3",
    );
  });

  it("round-trips any stored price, averages with six decimals included", () => {
    fc.assert(
      fc.property(
        fc.nat(1_000_000),
        fc.integer({ min: 0, max: 6 }),
        (digits, fractionDigitCount) => {
          const bottle = buildBottleInputFixture({ pricePaid: digits / 10 ** fractionDigitCount });
          expect(getOutput(toBottleFormValues(bottle, [], SETTINGS))).toEqual(bottle);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("parseBottleForm conversion", () => {
  it("trims text and omits blank optional fields", () => {
    expect(getOutput({ producer: " Orso ", name: " ", notes: "\n" })).toEqual(
      buildBottleInputFixture({ producer: "Orso" }),
    );
  });

  it.each([
    ["32,50", 32.5],
    ["0", 0],
    ["", undefined],
  ])("stores the price %j as %p", (pricePaid, expected) => {
    expect(getOutput({ pricePaid }).pricePaid).toBe(expected);
  });

  it("stores proof 92.6 when 46,3 is typed as ABV", () => {
    expect(getOutput({ ...WHISKEY, proof: "46,3" }, "abv").proof).toBe(92.6);
  });

  it.each(["", "NV"])("stores no vintage when the text is %j", (vintage) => {
    expect(getOutput({ vintage }).vintage).toBeUndefined();
  });

  it.each([187, 620, 720])("stores the non-preset size %d", (sizeMl) => {
    expect(getOutput({ sizeMl: String(sizeMl) }).sizeMl).toBe(sizeMl);
  });

  it("stores the entered status when it is empty with quantity 6", () => {
    expect(getOutput({ status: "empty", quantity: "6" })).toMatchObject({
      status: "empty",
      quantity: 6,
    });
  });

  it("drops even an invalid vintage when the kind is whiskey", () => {
    expect(getOutput({ ...WHISKEY, vintage: "2099" })).not.toHaveProperty("vintage");
  });

  it("drops proof and age when the kind is wine", () => {
    expect(getOutput({ proof: "92", ageYears: "10" })).toEqual(buildBottleInputFixture());
  });
});

describe("parseBottleForm limits", () => {
  describe.each([
    {
      field: "vintage",
      valid: ["1800", "2025"],
      invalid: ["1799", "2026", "2019.5"],
      message: "Enter a year from 1800 to 2025",
    },
    {
      field: "sizeMl",
      valid: ["50", "18,000"],
      invalid: ["49", "18001", "", "75.5"],
      message: "Enter a size from 50 to 18,000 ml",
    },
    {
      field: "quantity",
      valid: ["1", "9999"],
      invalid: ["0", "10000", "", "1.5"],
      message: "Enter a quantity from 1 to 9,999",
    },
    {
      field: "pricePaid",
      valid: ["0", "1000000"],
      invalid: ["-1", "1000000.01", "free"],
      message: "Enter a price from 0 to 1,000,000",
    },
    {
      field: "purchaseDate",
      valid: ["2025-06-15"],
      invalid: ["2025-06-16"],
      message: "Choose today or an earlier date",
    },
    {
      field: "proof",
      kindValues: WHISKEY,
      valid: ["0", "200"],
      invalid: ["-1", "200.1"],
      message: "Enter a strength from 0 to 200 proof (0 to 100% ABV)",
    },
    {
      field: "ageYears",
      kindValues: WHISKEY,
      valid: ["0", "100"],
      invalid: ["-1", "101"],
      message: "Enter an age from 0 to 100",
    },
  ])("$field", ({ field, kindValues, valid, invalid, message }) => {
    it.each(valid)("accepts %j", (text) => {
      expect(getIssues({ ...kindValues, [field]: text })).toEqual({});
    });

    it.each(invalid)("rejects %j", (text) => {
      expect(getIssues({ ...kindValues, [field]: text })[field]?.message).toBe(message);
    });
  });

  describe.each([
    ["producer", 200],
    ["name", 200],
    ["region", 200],
    ["notes", 10_000],
  ])("%s", (field, maxLength) => {
    it(`accepts ${maxLength} characters`, () => {
      expect(getIssues({ [field]: "a".repeat(maxLength) })).toEqual({});
    });

    it(`rejects ${maxLength + 1} characters`, () => {
      expect(Object.keys(getIssues({ [field]: "a".repeat(maxLength + 1) }))).toEqual([field]);
    });
  });

  it("rejects a strength of 101 when the unit is ABV", () => {
    expect(Object.keys(getIssues({ ...WHISKEY, proof: "101" }, "abv"))).toEqual(["proof"]);
  });
});

describe("parseBottleForm issues", () => {
  it("reports producer and type together when both are missing", () => {
    expect(getIssues({ producer: " ", type: undefined })).toMatchObject({
      producer: { message: "Enter the producer" },
      type: { message: "Choose a type" },
    });
  });

  it("reports vintage 2099 as complete even when required fields are missing", () => {
    expect(
      getIssues({ producer: "", type: undefined, vintage: "2099" }).vintage?.isIncomplete,
    ).toBe(false);
  });

  it("reports a vintage as incomplete when it has two digits", () => {
    expect(getIssues({ vintage: "20" }).vintage?.isIncomplete).toBe(true);
  });

  it("asks which price is meant when the separator is ambiguous", () => {
    expect(getIssues({ pricePaid: "1,250" }).pricePaid?.message).toBe(
      "Type 1250 or 1.25, whichever you mean",
    );
  });

  it("reads three decimals as a fraction when the currency has three", () => {
    expect(getOutput({ pricePaid: "1.250", currency: "KWD" }).pricePaid).toBe(1.25);
  });
});
