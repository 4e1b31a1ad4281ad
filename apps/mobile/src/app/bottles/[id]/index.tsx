import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppButton } from "@/components/AppButton";
import { BottleFactsCard } from "@/components/bottle-detail/BottleFactsCard";
import { BottleHero } from "@/components/bottle-detail/BottleHero";
import { BottleStatusSection } from "@/components/bottle-detail/BottleStatusSection";
import { BottleTastingLog } from "@/components/bottle-detail/BottleTastingLog";
import { BottleTitle } from "@/components/bottle-detail/BottleTitle";
import { BottleToolbar } from "@/components/bottle-detail/BottleToolbar";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { ScreenFooter } from "@/components/ScreenFooter";
import { useEntry } from "@/contexts/collection-context";
import { useLastDefinedValue } from "@/hooks/use-last-defined-value";
import { useStatusChange } from "@/hooks/use-status-change";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";

/** The scroll offset at which the title reaches the toolbar. */
const TOOLBAR_OPAQUE_OFFSET = 160;

export default function BottleDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A deleted bottle stays visible while its screen slides away.
  const entry = useLastDefinedValue(useEntry(id));
  const changeStatus = useStatusChange(id);
  const [isScrolled, setScrolled] = useState(false);
  if (!entry) return <NotFoundScreen subject="Bottle" />;

  const { bottle } = entry;
  return (
    <View style={styles.screen}>
      <BottleToolbar entry={entry} isOpaque={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > TOOLBAR_OPAQUE_OFFSET)}
      >
        <BottleHero entry={entry} />
        <View style={styles.content}>
          <BottleTitle entry={entry} />
          <BottleStatusSection bottle={bottle} onChangeStatus={changeStatus} />
          <BottleFactsCard bottle={bottle} />
          <BottleTastingLog tastings={entry.tastings} />
        </View>
      </ScrollView>
      <ScreenFooter>
        {bottle.status === "open" && (
          <AppButton mode="tonal" label="Finish bottle" onPress={() => changeStatus("empty")} />
        )}
        <AppButton
          icon="plus"
          label="Log tasting"
          onPress={() => router.navigate(`/tastings/new?bottleId=${id}`)}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
