import * as fc from "fast-check";
import { FILL_PERCENTS, omitOtherKindFields } from "@/lib/domain/bottle";
import { BOTTLE_STATUSES, BOTTLE_TYPES, getKindOfType } from "@/lib/domain/bottle-types";
import { PRIORITIES } from "@/lib/domain/wishlist-item";
import { exportCsv } from "@/lib/export/export-csv";
import { buildEntryFixture, buildWishlistItemFixture } from "../../helpers/fixtures";
import { planLines } from "../import/import-helpers";

const PARAMETERS = { seed: 20260315, numRuns: 60 };
const FRAGMENTS = [
  ..."=+-@'\",;\t\n\r é🍒",
  "e\u0301",
  "\r\n",
  "014",
  "n/a",
  "Total",
  "Orso",
  "Unknown",
];

const toOptional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined });
const createList = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.array(arbitrary, { minLength: 1, maxLength: 4 });
const createDecimal = (max: number) =>
  fc.integer({ min: 0, max: max * 1000 }).map((value) => value / 1000);

const text = fc.string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1, maxLength: 5 });
const timestamp = fc
  .date({ min: new Date("1990-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const identity = {
  producer: text,
  name: toOptional(text),
  type: fc.constantFrom(...BOTTLE_TYPES),
  region: toOptional(text),
  vintage: toOptional(fc.integer({ min: 1800, max: 2040 })),
  proof: toOptional(createDecimal(200)),
};

const tasting = fc.record({
  date,
  rating: fc.integer({ min: 1, max: 10 }).map((halfStarCount) => halfStarCount / 2),
  nose: toOptional(text),
  palate: toOptional(text),
  finish: toOptional(text),
  notes: toOptional(text),
  ...timestamps,
});

const bottle = fc
  .record({
    ...identity,
    ageYears: toOptional(fc.nat(100)),
    sizeMl: fc.oneof(fc.constantFrom(50, 75, 150), fc.integer({ min: 50, max: 18_000 })),
    pricePaid: toOptional(fc.oneof(createDecimal(100), createDecimal(1_000_000))),
    currency: fc.constantFrom("USD", "EUR", "DEM"),
    purchaseDate: toOptional(date),
    status: fc.constantFrom(...BOTTLE_STATUSES),
    quantity: fc.integer({ min: 1, max: 9999 }),
    notes: toOptional(text),
    storageLocation: toOptional(text),
    grapeVarieties: toOptional(text),
    abv: toOptional(createDecimal(100)),
    drinkWindowStartYear: toOptional(fc.integer({ min: 1800, max: 2020 })),
    drinkWindowEndYear: toOptional(fc.integer({ min: 2020, max: 2200 })),
    batchCode: toOptional(text),
    openedDate: toOptional(date),
    fillPercent: toOptional(fc.constantFrom(...FILL_PERCENTS)),
    finishedDates: toOptional(createList(date)),
    source: fc.constantFrom("scan", "manual", "wishlist"),
    tastings: createList(tasting),
    ...timestamps,
  })
  .map((values) => omitOtherKindFields({ ...values, kind: getKindOfType(values.type) }));

const wishlistItem = fc
  .record({
    ...identity,
    hasType: fc.boolean(),
    note: toOptional(text),
    priority: fc.constantFrom(...PRIORITIES),
    ...timestamps,
  })
  .map(({ hasType, type, ...values }) =>
    omitOtherKindFields({ ...values, kind: getKindOfType(type), type: hasType ? type : undefined }),
  );

function addRowKey<Values>(values: Values) {
  return { ...values, importRowKey: expect.any(String) };
}

test("the bottles export keeps every field", async () => {
  const property = fc.asyncProperty(createList(bottle), async (bottles) => {
    const entries = bottles.map((values) => buildEntryFixture(values));
    const plan = await planLines(await exportCsv("bottles", { entries, wishlist: [] }));
    expect(plan.bottles).toEqual(bottles.map((values) => addRowKey({ ...values, tastings: [] })));
  });
  await fc.assert(property, PARAMETERS);
});

test("the tastings export keeps every field of the tastings and their bottles", async () => {
  const property = fc.asyncProperty(createList(bottle), async (bottles) => {
    const entries = bottles.map((values) => buildEntryFixture(values));
    const plan = await planLines(await exportCsv("tastings", { entries, wishlist: [] }));
    expect(plan.bottles).toEqual(
      bottles.map((values) => addRowKey({ ...values, tastings: values.tastings.map(addRowKey) })),
    );
  });
  await fc.assert(property, PARAMETERS);
});

test("the wishlist export keeps every field", async () => {
  const property = fc.asyncProperty(createList(wishlistItem), async (items) => {
    const wishlist = items.map((values) => buildWishlistItemFixture(values));
    const plan = await planLines(await exportCsv("wishlist", { entries: [], wishlist }));
    expect(plan.wishlistItems).toEqual(items.map(addRowKey));
  });
  await fc.assert(property, PARAMETERS);
});
