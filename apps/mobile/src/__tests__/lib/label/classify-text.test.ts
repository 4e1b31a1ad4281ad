import { classifyText } from "@/lib/label/classify-text";

it.each([
  ["Lagavulin 16", { kind: "whiskey", type: "Scotch single malt", region: "Islay" }],
  ["Bulleit Rye", { kind: "whiskey", type: "rye", region: "Kentucky" }],
  ["Blended Irish Whiskey", { kind: "whiskey", type: "Irish", region: "Ireland" }],
  ["Islay Single Malt", { kind: "whiskey", type: "Scotch single malt", region: "Islay" }],
  ["Bordeaux Pauillac", { kind: "wine", type: "red", region: "Pauillac" }],
  ["Pinot Noir Brut", { kind: "wine", type: "sparkling" }],
  ["Birthday gift", {}],
])("classifies %j", (text, expected) => {
  expect(classifyText(text)).toEqual(expected);
});

it("ignores a whiskey word that describes a wine's barrel", () => {
  expect(classifyText("Bourbon barrel aged Zinfandel").kind).toBe("wine");
});

it("suggests no color for a blend of red and white grapes", () => {
  expect(classifyText("Syrah Viognier").type).toBeUndefined();
});

it("suggests no type of the other kind when the kind is known", () => {
  expect(classifyText("Chardonnay", "whiskey")).toEqual({ kind: "whiskey" });
});
