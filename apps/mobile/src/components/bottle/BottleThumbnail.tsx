import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { Photo } from "@/lib/domain/photo";
import { radii } from "@/lib/theme/metrics";
import { BottleIllustration, type IllustratedBottle } from "./BottleIllustration";
import { StoredPhoto } from "./StoredPhoto";

interface BottleThumbnailProps {
  bottle: IllustratedBottle;
  photo?: Photo;
  isDimmed?: boolean;
}

export function BottleThumbnail({ bottle, photo, isDimmed }: BottleThumbnailProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        isDimmed && styles.dimmed,
        { backgroundColor: colors[`${bottle.kind}Container`] },
      ]}
    >
      {photo ? <StoredPhoto photo={photo} /> : <BottleIllustration bottle={bottle} height={64} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 58,
    height: 72,
    borderRadius: radii.input,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  dimmed: { opacity: 0.55 },
});
