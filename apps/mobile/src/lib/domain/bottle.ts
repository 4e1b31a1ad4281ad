import { z } from "zod";
import {
  BOTTLE_KINDS,
  BOTTLE_STATUSES,
  BOTTLE_TYPES,
  getKindOfType,
  type BottleKind,
  type BottleType,
} from "./bottle-types";
import { getYear } from "./calendar-date";
import * as fields from "./field-schemas";

export const MAX_PHOTO_COUNT = 4;

export const FILL_PERCENTS = [100, 75, 50, 25] as const;
export type FillPercent = (typeof FILL_PERCENTS)[number];
/** The level of an open bottle whose level was never set. */
export const DEFAULT_FILL_PERCENT = 100;

/** The fields that say which wine or whiskey a record is about. */
export const identitySchema = z.object({
  kind: z.enum(BOTTLE_KINDS, "Choose wine or whiskey"),
  producer: fields.producerSchema,
  name: fields.shortTextSchema.optional(),
  type: z.enum(BOTTLE_TYPES, "Choose a type"),
  region: fields.shortTextSchema.optional(),
  vintage: fields.yearSchema.optional(),
  proof: fields.proofSchema.optional(),
});

/** An identity whose type may be unknown. */
export type Identity = Omit<z.infer<typeof identitySchema>, "type"> & { type?: BottleType };

const bottleFieldsSchema = identitySchema.extend({
  ageYears: fields.ageYearsSchema.optional(),
  sizeMl: fields.sizeMlSchema,
  pricePaid: fields.priceSchema.optional(),
  currency: fields.currencySchema,
  purchaseDate: fields.calendarDateSchema.optional(),
  status: z.enum(BOTTLE_STATUSES),
  quantity: fields.quantitySchema,
  notes: fields.noteSchema.optional(),
  storageLocation: fields.shortTextSchema.optional(),
  grapeVarieties: fields.shortTextSchema.optional(),
  abv: fields.abvSchema.optional(),
  drinkWindowStartYear: fields.drinkWindowYearSchema.optional(),
  drinkWindowEndYear: fields.drinkWindowYearSchema.optional(),
  batchCode: fields.shortTextSchema.optional(),
  /** Of the bottle that is open now. */
  openedDate: fields.calendarDateSchema.optional(),
});

/** The fields of a bottle that the user enters. */
export type BottleInput = z.infer<typeof bottleFieldsSchema>;

const KIND_SPECIFIC_FIELDS = {
  wine: ["vintage", "grapeVarieties", "abv", "drinkWindowStartYear", "drinkWindowEndYear"],
  whiskey: ["proof", "ageYears", "batchCode"],
} as const satisfies Record<BottleKind, (keyof BottleInput)[]>;

type KindSpecificField = (typeof KIND_SPECIFIC_FIELDS)[BottleKind][number];
type KindSpecificValues = { kind: BottleKind } & Partial<Record<KindSpecificField, unknown>>;

function getOtherKindFields(kind: BottleKind): readonly KindSpecificField[] {
  return KIND_SPECIFIC_FIELDS[kind === "wine" ? "whiskey" : "wine"];
}

/** Removes a whiskey's vintage, a wine's proof, and every other field of the opposite kind. */
export function omitOtherKindFields<Values extends KindSpecificValues>(values: Values): Values {
  const result = { ...values };
  for (const field of getOtherKindFields(values.kind)) delete result[field];
  return result;
}

export function checkKindConsistency(
  values: KindSpecificValues & { type?: BottleType },
  context: z.RefinementCtx,
) {
  if (values.type && getKindOfType(values.type) !== values.kind) {
    context.addIssue({
      code: "custom",
      path: ["type"],
      message: `Choose a type of ${values.kind}`,
    });
  }
  for (const field of getOtherKindFields(values.kind)) {
    if (values[field] !== undefined) {
      context.addIssue({ code: "custom", path: [field], message: `Not used for ${values.kind}` });
    }
  }
}

function checkBottleConsistency(bottle: BottleInput, context: z.RefinementCtx) {
  checkKindConsistency(bottle, context);
  const { drinkWindowStartYear: startYear, drinkWindowEndYear: endYear } = bottle;
  if (startYear !== undefined && endYear !== undefined && endYear < startYear) {
    context.addIssue({
      code: "custom",
      path: ["drinkWindowEndYear"],
      message: `Enter ${startYear} or later`,
    });
  }
}

export const bottleSchema = bottleFieldsSchema
  .extend({
    id: fields.idSchema,
    fillPercent: z.literal(FILL_PERCENTS).optional(),
    /** One entry per finished bottle. */
    finishedDates: z.array(fields.calendarDateSchema).optional(),
    photoIds: z.array(fields.idSchema).max(MAX_PHOTO_COUNT),
    ...fields.importFields,
    source: z.enum(["scan", "manual", "wishlist"]),
    createdAt: fields.timestampSchema,
    updatedAt: fields.timestampSchema,
  })
  .superRefine(checkBottleConsistency);

export type Bottle = z.infer<typeof bottleSchema>;

/** The stored rules, plus those that depend on the clock. */
export function createBottleInputSchema(today: string) {
  return bottleFieldsSchema
    .extend({
      vintage: fields.createVintageInputSchema(getYear(today)).optional(),
      purchaseDate: fields.createPastDateSchema(today).optional(),
      openedDate: fields.createPastDateSchema(today).optional(),
    })
    .superRefine(checkBottleConsistency);
}
