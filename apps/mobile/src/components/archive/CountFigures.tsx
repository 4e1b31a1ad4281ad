import { StyleSheet, View } from "react-native";
import type { RecordCounts } from "@/lib/archive/archive-format";
import { formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";

const FIGURES = [
  { label: "Bottles", key: "bottleCount" },
  { label: "Tastings", key: "tastingCount" },
  { label: "Wishlist", key: "wishlistItemCount" },
  { label: "Photos", key: "photoCount" },
] as const;

export function CountFigures({ counts }: { counts: RecordCounts }) {
  return (
    <View style={styles.figures}>
      {FIGURES.map(({ label, key }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${formatInteger(counts[key])}`}
        >
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant="titleLarge">{formatInteger(counts[key])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
