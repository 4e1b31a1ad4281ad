import { formatDate, formatRelativeDate, toCalendarDate } from "@/lib/domain/calendar-date";

// jest.config.js sets the time zone to America/Los_Angeles.
describe("calendar dates in Los Angeles", () => {
  it("is 31 December at 23:30, when UTC is in the next year", () => {
    expect(toCalendarDate(new Date("2025-01-01T07:30:00Z"))).toBe("2024-12-31");
  });

  it("formats a stored date without moving it to the previous day", () => {
    expect(formatDate("2025-01-01")).toBe("1 Jan 2025");
  });

  it.each([
    ["2025-03-10", "Today"],
    ["2025-03-09", "Yesterday"],
    ["2025-01-02", "2 Jan"],
    ["2024-12-31", "31 Dec 2024"],
  ])("formats %s as %j on 10 March 2025", (calendarDate, expectedText) => {
    expect(formatRelativeDate(calendarDate, "2025-03-10")).toBe(expectedText);
  });
});
