import { StyleSheet, View } from "react-native";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatTypeAndRegion } from "@/lib/domain/format-bottle";
import { formatRating, getAverageRating } from "@/lib/domain/ratings";
import { formatCount } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { ReadinessBadge } from "../bottle/ReadinessBadge";
import { RatingFigure } from "../tasting/RatingFigure";
import { useStackedLayout } from "../use-stacked-layout";

export function BottleTitle({ entry: { bottle, tastings } }: { entry: BottleEntry }) {
  const isStacked = useStackedLayout();
  const averageRating = getAverageRating(tastings);
  return (
    <View>
      <AppText variant="labelSmall" color={bottle.kind}>
        {formatTypeAndRegion(bottle)}
      </AppText>
      <View style={[styles.row, isStacked && styles.stacked]}>
        <View style={[styles.names, !isStacked && styles.fill]}>
          <AppText role="heading" variant="headlineMedium" style={styles.name}>
            {bottle.producer}
          </AppText>
          {bottle.name && (
            <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.name}>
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
            style={isStacked ? styles.stackedRating : styles.rating}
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
  stacked: { flexDirection: "column" },
  stackedRating: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { gap: 2, alignItems: "flex-start" },
  fill: { flex: 1 },
  name: { alignSelf: "stretch" },
});
