import { IconTile } from "@/components/IconTile";
import { MessageState } from "@/components/MessageState";
import { TabScreen } from "@/components/TabScreen";

export default function SettingsScreen() {
  return (
    <TabScreen title="Settings">
      <MessageState
        illustration={<IconTile name="shield-check-outline" isLarge />}
        title="Your shelf is private"
        message="Your collection is stored on this phone only."
      />
    </TabScreen>
  );
}
