import { omitOtherKindFields } from "../domain/bottle";
import type { ProofUnit } from "../domain/settings";
import { toOptionalText } from "../domain/text";
import { createWishlistItemInputSchema, type WishlistItemInput } from "../domain/wishlist-item";
import { validateCandidate, type FormResult } from "./form-result";
import {
  toIdentityCandidate,
  toIdentityFormValues,
  type FormContext,
  type IdentityFormValues,
} from "./identity-form";

export interface WishlistFormValues extends IdentityFormValues {
  note: string;
  priority: WishlistItemInput["priority"];
}

export function toWishlistFormValues(
  item: Partial<WishlistItemInput>,
  proofUnit: ProofUnit,
): WishlistFormValues {
  return {
    ...toIdentityFormValues(item, proofUnit),
    note: item.note ?? "",
    priority: item.priority ?? "normal",
  };
}

export function parseWishlistForm(
  values: WishlistFormValues,
  { today, proofUnit }: FormContext,
): FormResult<WishlistItemInput> {
  return validateCandidate(createWishlistItemInputSchema(today), {
    ...omitOtherKindFields(toIdentityCandidate(values, proofUnit)),
    note: toOptionalText(values.note),
    priority: values.priority,
  });
}
