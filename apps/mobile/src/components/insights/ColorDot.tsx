import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii } from "@/lib/theme/metrics";

export function ColorDot({ color }: { color: string }) {
  return (
    <View style={[styles.dot, { backgroundColor: color, borderColor: useColors().chartTrack }]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderWidth: 1, borderRadius: radii.pill },
});
