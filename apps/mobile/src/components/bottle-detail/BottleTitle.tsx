import { StyleSheet, View } from "react-native";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatTypeAndRegion } from "@/lib/domain/format-bottle";
import { formatRating, getAverageRating } from "@/lib/domain/ratings";
import { formatCount } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { ReadinessBadge } from "../bottle/ReadinessBadge";
import { RatingFigure } from "../tasting/RatingFigure";

export function BottleTitle({ entry: { bottle, tastings } }: { entry: BottleEntry }) {
  const averageRating = getAverageRating(tastings);
  return (
    <View>
      <AppText variant="labelSmall" color={bottle.kind}>
        {formatTypeAndRegion(bottle)}
      </AppText>
      <View style={styles.row}>
        <View style={styles.names}>
          <AppText role="heading" variant="headlineMedium">
            {bottle.producer}
          </AppText>
          {bottle.name && (
            <AppText variant="bodyLarge" color="onSurfaceVariant">
              {bottle.name}
            </AppText>
          )}
          <ReadinessBadge bottle={bottle} />
        </View>
        {averageRating !== undefined && (
          <View
            accessible
            role="group"
            aria-label={`Average rating: ${formatRating(averageRating)}`}
            style={styles.rating}
          >
            <RatingFigure rating={averageRating} variant="headlineMedium" />
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {formatCount(tastings.length, "tasting")}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, marginTop: 2 },
  rating: { alignItems: "flex-end", gap: spacing.xs },
  names: { flex: 1, gap: 2, alignItems: "flex-start" },
});
