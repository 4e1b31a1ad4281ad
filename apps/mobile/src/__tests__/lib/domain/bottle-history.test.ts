import { describeFinished, describeOpening } from "@/lib/domain/bottle-history";

it.each([
  ["2024-03-13", "Opened today"],
  ["2024-03-12", "Opened yesterday"],
  ["2024-03-01", "Opened 12 days ago"],
])("describes an opening on %s as %s", (openedDate, expectedText) => {
  expect(describeOpening(openedDate, "2024-03-13")).toBe(expectedText);
});

it.each([
  [[], undefined],
  [["2024-12-30"], "1 finished today"],
  [["2024-12-24", "2024-06-01"], "2 finished, last on 24 Dec"],
])("describes the finishes %j as %s", (finishedDates, expectedText) => {
  expect(describeFinished(finishedDates, "2024-12-30")).toBe(expectedText);
});
