import { filterEntries, type ShelfFilter } from "@/lib/domain/shelf-filter";
import { buildEntryFixture } from "../../helpers/fixtures";

const ENTRIES = [
  buildEntryFixture({ name: "sealed wine" }),
  buildEntryFixture({ name: "open case", status: "open", quantity: 12 }),
  buildEntryFixture({ name: "empty wine", status: "empty" }),
  buildEntryFixture({ name: "open whiskey", kind: "whiskey", status: "open" }),
];

function filterNames(filter: ShelfFilter) {
  return filterEntries(ENTRIES, filter).map(({ bottle }) => bottle.name);
}

describe("filterEntries", () => {
  it("keeps every entry without a filter", () => {
    expect(filterEntries(ENTRIES, {})).toEqual(ENTRIES);
  });

  it("keeps one kind in every status when only the kind is set", () => {
    expect(filterNames({ kind: "wine" })).toEqual(["sealed wine", "open case", "empty wine"]);
  });

  it("matches an open record as sealed only when its quantity is above 1", () => {
    expect(filterNames({ status: "sealed" })).toEqual(["sealed wine", "open case"]);
  });

  it("matches an open record as open whatever its quantity", () => {
    expect(filterNames({ status: "open" })).toEqual(["open case", "open whiskey"]);
  });

  it("requires both when kind and status are set", () => {
    expect(filterNames({ kind: "whiskey", status: "open" })).toEqual(["open whiskey"]);
  });
});
