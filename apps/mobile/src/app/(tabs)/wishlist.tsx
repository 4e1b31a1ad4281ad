import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { AppButton } from "@/components/AppButton";
import { IconTile } from "@/components/IconTile";
import { MessageState } from "@/components/MessageState";
import { SearchField } from "@/components/SearchField";
import { TabScreen } from "@/components/TabScreen";
import { UnreadableDataNotice } from "@/components/UnreadableDataNotice";
import { WishlistList } from "@/components/wishlist/WishlistList";
import { useWishlist } from "@/contexts/collection-context";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";

function openNewItemForm() {
  router.navigate("/wishlist/new");
}

export default function WishlistScreen() {
  const wishlist = useWishlist();
  const [query, setQuery] = useState("");
  return (
    <TabScreen title="Wishlist">
      <View style={styles.header}>
        <UnreadableDataNotice />
        <SearchField label="Search wishlist and shelf" value={query} onChange={setQuery} />
      </View>
      {wishlist.length === 0 && query.trim() === "" ? (
        <MessageState
          illustration={<IconTile name="bookmark-outline" isLarge />}
          title="What's next?"
          message="Save the bottles you want to try or buy. The list works in a shop with no signal."
        >
          <AppButton icon="plus" label="Add to wishlist" onPress={openNewItemForm} />
        </MessageState>
      ) : (
        <>
          <WishlistList query={query} onClearQuery={() => setQuery("")} />
          <AddButton accessibilityLabel="Add to wishlist" onPress={openNewItemForm} />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
