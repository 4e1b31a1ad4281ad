import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate } from "@/lib/domain/calendar-date";
import type { Tasting } from "@/lib/domain/tasting";
import { sortTastings } from "@/lib/domain/tasting-log";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { TouchableCard } from "../Card";
import { Icon } from "../Icon";
import { Stars } from "../tasting/Stars";
import { describeTasting, TastingNotes } from "../tasting/TastingNotes";

const PAGE_SIZE = 10;

function LogCard({ tasting }: { tasting: Tasting }) {
  return (
    <TouchableCard
      testID="tasting-log-entry"
      aria-label={describeTasting(tasting)}
      accessibilityHint="Edit or delete this tasting"
      onPress={() => router.navigate(`/tastings/${tasting.id}?bottleId=${tasting.bottleId}`)}
      style={styles.card}
    >
      <View style={styles.cardHeader}>
        <Stars rating={tasting.rating} />
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.date}>
          {formatDate(tasting.date)}
        </AppText>
        <Icon name="chevron-right" size={18} />
      </View>
      <TastingNotes tasting={tasting} />
    </TouchableCard>
  );
}

export function BottleTastingLog({ tastings }: { tastings: readonly Tasting[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View style={styles.log}>
      <AppText role="heading" variant="titleLarge">
        Tasting log
      </AppText>
      {tastings.length === 0 && (
        <AppText color="onSurfaceVariant">
          No tastings yet. When you pour it, log what you thought.
        </AppText>
      )}
      {sortTastings(tastings)
        .slice(0, visibleCount)
        .map((tasting) => (
          <LogCard key={tasting.id} tasting={tasting} />
        ))}
      {tastings.length > visibleCount && (
        <AppButton
          mode="text"
          label="Show older tastings"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: spacing.sm, marginTop: spacing.xs },
  card: { gap: 6 },
  cardHeader: { flexDirection: "row", alignItems: "center", marginRight: -spacing.xs },
  date: { flex: 1, textAlign: "right" },
});
