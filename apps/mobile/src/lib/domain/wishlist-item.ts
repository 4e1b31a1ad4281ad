import { z } from "zod";
import { checkKindConsistency, identitySchema } from "./bottle";
import { getYear } from "./calendar-date";
import { compareStrings } from "./compare";
import {
  createVintageInputSchema,
  idSchema,
  importFields,
  noteSchema,
  timestampSchema,
} from "./field-schemas";

/** In ascending order. */
export const PRIORITIES = ["low", "normal", "high"] as const;

const wishlistFieldsSchema = identitySchema.partial({ type: true }).extend({
  note: noteSchema.optional(),
  priority: z.enum(PRIORITIES),
});

/** The fields of a wishlist item that the user enters. */
export type WishlistItemInput = z.infer<typeof wishlistFieldsSchema>;

export const wishlistItemSchema = wishlistFieldsSchema
  .extend({ id: idSchema, ...importFields, createdAt: timestampSchema, updatedAt: timestampSchema })
  .superRefine(checkKindConsistency);

export type WishlistItem = z.infer<typeof wishlistItemSchema>;

export function createWishlistItemInputSchema(today: string) {
  return wishlistFieldsSchema
    .extend({ vintage: createVintageInputSchema(getYear(today)).optional() })
    .superRefine(checkKindConsistency);
}

/** Highest priority first, then newest first. */
export function sortWishlist(items: readonly WishlistItem[]): WishlistItem[] {
  return [...items].sort(
    (left, right) =>
      PRIORITIES.indexOf(right.priority) - PRIORITIES.indexOf(left.priority) ||
      compareStrings(right.createdAt, left.createdAt),
  );
}
