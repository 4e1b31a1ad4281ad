import { useLocalSearchParams } from "expo-router";
import { WishlistForm } from "@/components/wishlist/WishlistForm";
import { useEntry } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { goBack } from "@/lib/navigation";

export default function NewWishlistItemScreen() {
  const { bottleId = "" } = useLocalSearchParams<{ bottleId?: string }>();
  const sourceEntry = useEntry(bottleId);
  const showToast = useShowToast();

  function leaveForm() {
    // Bottle Detail, unlike the Wishlist, shows no sign of the new item.
    if (sourceEntry) showToast({ message: "Added to your wishlist" });
    goBack();
  }

  return <WishlistForm initialIdentity={sourceEntry?.bottle} onSaved={leaveForm} />;
}
