import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { radii, spacing } from "@/lib/theme/metrics";
import { BottleIllustration } from "../bottle/BottleIllustration";
import { PhotoCarousel } from "./PhotoCarousel";
import { PhotoViewer } from "./PhotoViewer";

/** The photos, or the illustration when there are none. */
export function BottleHero({ entry: { bottle, photos } }: { entry: BottleEntry }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [viewedIndex, setViewedIndex] = useState<number>();
  return (
    <View
      style={[
        styles.hero,
        { paddingTop: insets.top, backgroundColor: colors[`${bottle.kind}Container`] },
      ]}
    >
      {photos.length === 0 ? (
        <View style={styles.illustration}>
          <BottleIllustration bottle={bottle} height={200} />
        </View>
      ) : (
        <View style={styles.photos}>
          <PhotoCarousel
            key={bottle.photoIds.join()}
            photos={photos}
            contentFit="cover"
            onPressPhoto={setViewedIndex}
          />
        </View>
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onDismiss={() => setViewedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: "hidden",
  },
  illustration: { alignItems: "center", paddingTop: spacing.xl, paddingBottom: spacing.lg },
  photos: { height: 320 },
});
