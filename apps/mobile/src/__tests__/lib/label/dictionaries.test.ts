import { z } from "zod";
import { BOTTLE_TYPES, TYPES_BY_KIND } from "@/lib/domain/bottle-types";
import { producerSchema as nameSchema } from "@/lib/domain/field-schemas";
import grapes from "@/lib/label/dictionaries/grapes.json";
import styleHints from "@/lib/label/dictionaries/style-hints.json";
import styleWords from "@/lib/label/dictionaries/style-words.json";
import whiskeyBrands from "@/lib/label/dictionaries/whiskey-brands.json";
import whiskeyRegions from "@/lib/label/dictionaries/whiskey-regions.json";
import wineCountries from "@/lib/label/dictionaries/wine-countries.json";
import wineRegions from "@/lib/label/dictionaries/wine-regions.json";
import { getTermIndex } from "@/lib/label/terms";

const entrySchema = z.strictObject({ name: nameSchema, aliases: z.array(nameSchema).optional() });

it.each([
  ["grapes", grapes, entrySchema.extend({ type: z.enum(["red", "white"]) })],
  ["style hints", styleHints, entrySchema.extend({ type: z.enum(BOTTLE_TYPES) })],
  ["wine countries", wineCountries, entrySchema],
  ["whiskey regions", whiskeyRegions, entrySchema.extend({ isCountry: z.boolean().optional() })],
  [
    "wine regions",
    wineRegions,
    entrySchema.extend({
      type: z.enum(TYPES_BY_KIND.wine).optional(),
      parent: z.enum(wineRegions.map(({ name }) => name)).optional(),
    }),
  ],
  [
    "whiskey brands",
    whiskeyBrands,
    entrySchema.extend({
      type: z.enum(TYPES_BY_KIND.whiskey).optional(),
      region: z.enum(whiskeyRegions.map(({ name }) => name)).optional(),
      isCommonWord: z.boolean().optional(),
    }),
  ],
])("has only valid %s", (_, entries, schema) => {
  expect(z.array(schema).safeParse(entries).error).toBeUndefined();
});

it("has style words for every type", () => {
  expect(new Set(Object.keys(styleWords))).toEqual(new Set(BOTTLE_TYPES));
});

it("has no phrase with an empty key", () => {
  expect(getTermIndex().has("")).toBe(false);
});
