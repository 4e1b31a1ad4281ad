import { z } from "zod";
import {
  NewerFormatError,
  parseValue,
  serializeValue,
  type Migration,
} from "@/lib/store/versioned-value";

const MIGRATIONS: Migration[] = [(data) => `${String(data)}>2`, (data) => `${String(data)}>3`];

function parseVersion(version: number) {
  return parseValue("key", JSON.stringify({ version, data: "data" }), z.string(), MIGRATIONS);
}

describe("versioned values", () => {
  it("stores the format version beside the data", () => {
    expect(JSON.parse(serializeValue(["a"]))).toEqual({ version: 1, data: ["a"] });
  });

  it.each([
    [1, "data>2>3"],
    [2, "data>3"],
    [3, "data"],
  ])("applies the later migrations in order to version %d", (version, expected) => {
    expect(parseVersion(version)).toBe(expected);
  });

  it("throws NewerFormatError when the version is above the current one", () => {
    expect(() => parseVersion(4)).toThrow(NewerFormatError);
  });

  it("throws when the value has no version", () => {
    expect(() => parseValue("key", '{"data":"text"}', z.string())).toThrow(z.ZodError);
  });
});
