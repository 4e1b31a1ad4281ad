import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { AppButton } from "@/components/AppButton";
import { IconTile } from "@/components/IconTile";
import { MessageState } from "@/components/MessageState";
import { SegmentedControl, type Option } from "@/components/SegmentedControl";
import { TabScreen } from "@/components/TabScreen";
import { TastingLogList } from "@/components/tasting/TastingLogList";
import { TopRatedList } from "@/components/tasting/TopRatedList";
import { useEntries } from "@/contexts/collection-context";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";

type TastingsView = "all" | "top-rated";

const VIEW_OPTIONS: Option<TastingsView>[] = [
  { value: "all", label: "All tastings" },
  { value: "top-rated", label: "Top rated" },
];
const LOG_POUR_LABEL = "Log a pour you don't own";

function openPourForm() {
  router.navigate("/tastings/pour");
}

export default function TastingsScreen() {
  // Deferred, so that regrouping does not delay a save on the screen above this one.
  const entries = useDeferredValue(useEntries());
  const [view, setView] = useState<TastingsView>("all");
  if (!entries.some((entry) => entry.tastings.length > 0)) {
    return (
      <TabScreen title="Tastings">
        <MessageState
          illustration={<IconTile name="glass-tulip" isLarge />}
          title="No tastings yet"
          message="Open a bottle and log your first pour."
        >
          <AppButton label="Go to the Shelf" onPress={() => router.navigate("/")} />
          <AppButton mode="text" label={LOG_POUR_LABEL} onPress={openPourForm} />
        </MessageState>
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Tastings">
      <View style={styles.header}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === "all" ? <TastingLogList entries={entries} /> : <TopRatedList entries={entries} />}
      <AddButton label="Log a pour" accessibilityLabel={LOG_POUR_LABEL} onPress={openPourForm} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
