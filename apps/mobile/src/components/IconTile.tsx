import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii } from "@/lib/theme/metrics";
import { Icon, type IconName } from "./Icon";

export function IconTile({ name, isLarge = false }: { name: IconName; isLarge?: boolean }) {
  const colors = useColors();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={name} size={isLarge ? 54 : 24} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    borderRadius: radii.input,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 120, height: 120, borderRadius: radii.pill },
});
