import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii } from "@/lib/theme/metrics";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

interface TileProps {
  label: string;
  onPress: () => void;
}

export function PhotoTile({ label, uri, onPress }: TileProps & { uri: string }) {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
    >
      <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

export function AddPhotoTile({ label, isBusy, onPress }: TileProps & { isBusy: boolean }) {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.dashed, { borderColor: colors.outline }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="camera-plus-outline" size={26} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 66,
    height: 84,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
    overflow: "hidden",
  },
  dashed: { borderWidth: 1, borderStyle: "dashed" },
});
