import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useCollectionState } from "@/contexts/collection-context";
import { SCREEN_MARGIN } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { IconTile } from "../IconTile";
import { MessageState } from "../MessageState";
import { UnreadableDataNotice } from "../UnreadableDataNotice";
import { ShelfIllustration } from "./ShelfIllustration";

export function EmptyShelf({ onAdd }: { onAdd: () => void }) {
  const hasUnreadableData = useCollectionState((state) => state.unreadableKeys.size > 0);
  if (hasUnreadableData) {
    return (
      <>
        <View style={styles.notice}>
          <UnreadableDataNotice />
        </View>
        <MessageState
          illustration={<IconTile name="database-alert-outline" isLarge />}
          title="No bottles to show"
          message="Dramvine leaves what it can't read exactly as it is. You can keep adding bottles meanwhile."
        >
          <AppButton mode="tonal" icon="plus" label="Add a bottle" onPress={onAdd} />
        </MessageState>
      </>
    );
  }
  return (
    <MessageState
      illustration={<ShelfIllustration />}
      title="Your shelf is waiting"
      message="Snap a label or type a name. Wine and whiskey live here side by side."
    >
      <AppButton icon="plus" label="Add your first bottle" onPress={onAdd} />
      <AppButton
        mode="text"
        label="Import a spreadsheet"
        onPress={() => router.navigate("/import")}
      />
    </MessageState>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SCREEN_MARGIN } });
