import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { BottleIllustration } from "../bottle/BottleIllustration";
import { ShelfBoard } from "./ShelfBoard";

export function ShelfIllustration() {
  const colors = useColors();
  return (
    <View style={styles.illustration}>
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]} />
      <View style={styles.bottles}>
        <BottleIllustration
          height={164}
          bottle={{
            kind: "whiskey",
            type: "bourbon",
            producer: "D",
            status: "open",
            fillPercent: 50,
          }}
        />
        <BottleIllustration height={180} bottle={{ kind: "wine", type: "red", producer: "V" }} />
        <BottleIllustration height={150} bottle={{ kind: "wine", type: "white", producer: "" }} />
      </View>
      <ShelfBoard />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 250, height: 210, alignItems: "center", justifyContent: "flex-end" },
  circle: { position: "absolute", top: 0, width: 200, height: 200, borderRadius: radii.pill },
  bottles: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
});
