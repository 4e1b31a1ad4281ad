import {
  wishlistItemSchema,
  type WishlistItem,
  type WishlistItemInput,
} from "../domain/wishlist-item";
import { getTimestamp } from "./bottle-actions";
import type { Collection } from "./collection";

/** Adds `item`, or replaces the item with its id. Also undoes a deletion. */
export async function putWishlistItem(collection: Collection, item: WishlistItem): Promise<void> {
  const validItem = wishlistItemSchema.parse(item);
  await collection.updateWishlist((items) => [
    ...items.filter(({ id }) => id !== item.id),
    validItem,
  ]);
}

export function saveWishlistItem(
  collection: Collection,
  input: WishlistItemInput,
  editedItem?: WishlistItem,
): Promise<void> {
  const updatedAt = getTimestamp();
  const { id, createdAt } = editedItem ?? { id: collection.createId(), createdAt: updatedAt };
  return putWishlistItem(collection, {
    ...input,
    id,
    createdAt,
    updatedAt,
    importRowKey: editedItem?.importRowKey,
  });
}

export function deleteWishlistItem(collection: Collection, itemId: string): Promise<void> {
  return collection.updateWishlist((items) => items.filter(({ id }) => id !== itemId));
}
