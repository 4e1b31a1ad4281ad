import { IconTile } from "@/components/IconTile";
import { MessageState } from "@/components/MessageState";
import { TabScreen } from "@/components/TabScreen";

export default function WishlistScreen() {
  return (
    <TabScreen title="Wishlist">
      <MessageState
        illustration={<IconTile name="bookmark-outline" isLarge />}
        title="Nothing on your wishlist"
        message="Bottles you want to try or buy appear here."
      />
    </TabScreen>
  );
}
