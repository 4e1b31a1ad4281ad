import { bottleSchema, type Bottle } from "@/lib/domain/bottle";
import { buildBottleFixture, createFixtureId } from "../../helpers/fixtures";

function listInvalidFields(overrides: Partial<Bottle>) {
  const { error } = bottleSchema.safeParse(buildBottleFixture(overrides));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

describe("bottleSchema", () => {
  it.each<[Partial<Bottle>, string]>([
    [{ kind: "whiskey", vintage: 2019 }, "vintage"],
    [{ kind: "wine", proof: 26 }, "proof"],
    [{ kind: "wine", ageYears: 10 }, "ageYears"],
    [{ kind: "wine", type: "bourbon" }, "type"],
  ])("rejects %j because of its %s", (overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });

  it("rejects a fifth photo", () => {
    expect(
      listInvalidFields({ photoIds: Array.from({ length: 5 }, () => createFixtureId()) }),
    ).toEqual(["photoIds"]);
  });

  it("accepts a stored vintage and purchase date that are ahead of the clock", () => {
    expect(listInvalidFields({ vintage: 2099, purchaseDate: "2099-01-01" })).toEqual([]);
  });
});
