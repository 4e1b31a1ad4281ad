import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import { playDeleteHaptic } from "@/lib/haptics";
import { deleteWishlistItem, putWishlistItem } from "@/lib/store/wishlist-actions";
import { useWriteAction } from "./use-write-action";

/** Returns a write that deletes a wishlist item and offers its own Undo. */
export function useWishlistDeletion(): (item: WishlistItem) => Promise<void> {
  const collection = useCollection();
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  return async function deleteWithUndo(item) {
    await deleteWishlistItem(collection, item.id);
    playDeleteHaptic();
    showToast({
      key: item.id,
      message: `Deleted ${item.producer}`,
      action: {
        label: "Undo",
        onPress: () => runWrite(() => putWishlistItem(collection, item), item.id),
      },
    });
  };
}
