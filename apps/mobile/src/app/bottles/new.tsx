import { router, useLocalSearchParams } from "expo-router";
import { BottleForm, type SavedBottle } from "@/components/bottle-form/BottleForm";
import { useCollection, useSettings, useWishlist } from "@/contexts/collection-context";
import { useWriteAction } from "@/hooks/use-write-action";
import { toBottleFormValues } from "@/lib/forms/bottle-form";
import { addBottle } from "@/lib/store/bottle-actions";
import { deleteWishlistItem } from "@/lib/store/wishlist-actions";

export default function NewBottleScreen() {
  const { wishlistItemId } = useLocalSearchParams<{ wishlistItemId?: string }>();
  const collection = useCollection();
  const settings = useSettings();
  const runWrite = useWriteAction();
  const wishlistItem = useWishlist().find(({ id }) => id === wishlistItemId);
  const initialBottle = wishlistItem ? { ...wishlistItem, notes: wishlistItem.note } : {};

  function showSavedBottle({ bottleId }: SavedBottle) {
    // After the bottle's write, so that a failure in between leaves both instead of neither.
    if (wishlistItem) runWrite(() => deleteWishlistItem(collection, wishlistItem.id));
    router.replace(`/bottles/${bottleId}`);
  }

  return (
    <BottleForm
      title="New bottle"
      initialValues={toBottleFormValues(initialBottle, [], settings)}
      saveDraft={(draft) => addBottle(collection, draft, wishlistItem ? "wishlist" : "manual")}
      onSaved={showSavedBottle}
    />
  );
}
