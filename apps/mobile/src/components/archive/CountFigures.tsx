import { StyleSheet, View } from "react-native";
import type { RecordCounts } from "@/lib/archive/archive-format";
import { formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { Figure } from "../Figure";

const FIGURES = [
  // A record can stand for several bottles, and "bottles" elsewhere means physical ones.
  { label: "Entries", key: "bottleCount" },
  { label: "Tastings", key: "tastingCount" },
  { label: "Wishlist", key: "wishlistItemCount" },
  { label: "Photos", key: "photoCount" },
] as const;

export function CountFigures({ counts }: { counts: RecordCounts }) {
  return (
    <View style={styles.figures}>
      {FIGURES.map(({ label, key }) => (
        <Figure
          key={key}
          label={label}
          labelColor="onSurfaceVariant"
          value={formatInteger(counts[key])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
