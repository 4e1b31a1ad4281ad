import { z } from "zod";
import {
  calendarDateSchema,
  createPastDateSchema,
  idSchema,
  importFields,
  noteSchema,
  timestampSchema,
} from "./field-schemas";

export const MIN_RATING = 0.5;
export const MAX_RATING = 5;
export const RATING_STEP = 0.5;

const tastingFieldsSchema = z.object({
  date: calendarDateSchema,
  rating: z.number("Choose a rating").min(MIN_RATING).max(MAX_RATING).multipleOf(RATING_STEP),
  nose: noteSchema.optional(),
  palate: noteSchema.optional(),
  finish: noteSchema.optional(),
  notes: noteSchema.optional(),
});

/** The fields of a tasting that the user enters. */
export type TastingInput = z.infer<typeof tastingFieldsSchema>;

export const tastingSchema = tastingFieldsSchema.extend({
  id: idSchema,
  bottleId: idSchema,
  ...importFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Tasting = z.infer<typeof tastingSchema>;

export function createTastingInputSchema(today: string) {
  return tastingFieldsSchema.extend({ date: createPastDateSchema(today) });
}
