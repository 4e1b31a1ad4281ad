import { groupTastingsByMonth, listTastingLogRows } from "@/lib/domain/tasting-log";
import { buildEntryFixture } from "../../helpers/fixtures";

const months = groupTastingsByMonth([
  buildEntryFixture({ tastings: [{ date: "2023-12-24" }, { date: "2024-01-02" }] }),
  buildEntryFixture({ tastings: [{ date: "2024-01-09" }] }),
]);

function listRowDates(minRowCount: number): string[] {
  return listTastingLogRows(months, minRowCount).map((row) =>
    typeof row === "string" ? row : row.date,
  );
}

it("lists the tastings of all bottles below their month, newest first", () => {
  expect(listRowDates(Infinity)).toEqual([
    "2024-01",
    "2024-01-09",
    "2024-01-02",
    "2023-12",
    "2023-12-24",
  ]);
});

it("stops at the end of the month that reaches minRowCount", () => {
  expect(listRowDates(2)).toEqual(["2024-01", "2024-01-09", "2024-01-02"]);
});
