import { IconTile } from "@/components/IconTile";
import { MessageState } from "@/components/MessageState";
import { TabScreen } from "@/components/TabScreen";

export default function TastingsScreen() {
  return (
    <TabScreen title="Tastings">
      <MessageState
        illustration={<IconTile name="glass-tulip" isLarge />}
        title="No tastings yet"
        message="Open a bottle and log your first pour."
      />
    </TabScreen>
  );
}
