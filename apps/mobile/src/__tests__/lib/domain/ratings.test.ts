import { getAverageRating, getRatingCaption } from "@/lib/domain/ratings";

describe("getAverageRating", () => {
  it.each([
    [[4.5], 4.5],
    [[4, 4.5], 4.3],
    [[4, 4, 4.5], 4.2],
    [[4.5, 4.5, 4.5, 4.5, 4.5, 4.5, 4.5, 4, 4, 4], 4.4],
  ])("rounds the mean of %j to %d", (ratings, expectedAverage) => {
    expect(getAverageRating(ratings.map((rating) => ({ rating })))).toBe(expectedAverage);
  });

  it("is undefined without tastings", () => {
    expect(getAverageRating([])).toBeUndefined();
  });
});

describe("getRatingCaption", () => {
  it.each([
    [undefined, "How was it?"],
    [0.5, "Undrinkable"],
    [4.5, "Loved it"],
    [5, "One of the best"],
  ])("describes the rating %s as %s", (rating, expectedCaption) => {
    expect(getRatingCaption(rating)).toBe(expectedCaption);
  });
});
