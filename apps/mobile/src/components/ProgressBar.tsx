import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";
import { radii } from "@/lib/theme/metrics";

/** Decorative: the text beside it states the figure. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
