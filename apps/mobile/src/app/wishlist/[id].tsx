import { useLocalSearchParams } from "expo-router";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { WishlistForm } from "@/components/wishlist/WishlistForm";
import { useWishlist } from "@/contexts/collection-context";
import { useLastDefinedValue } from "@/hooks/use-last-defined-value";
import { goBack } from "@/lib/navigation";

export default function EditWishlistItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useLastDefinedValue(useWishlist().find((stored) => stored.id === id));
  if (!item) return <NotFoundScreen subject="Wishlist item" />;
  return <WishlistForm editedItem={item} onSaved={goBack} />;
}
