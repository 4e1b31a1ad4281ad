import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import type { Photo } from "@/lib/domain/photo";
import { fixedColors } from "@/lib/theme/colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { StoredPhoto } from "../bottle/StoredPhoto";
import { PhotoBackupMark } from "./PhotoBackupMark";

interface PhotoCarouselProps {
  photos: Photo[];
  contentFit: "cover" | "contain";
  initialIndex?: number;
  onPressPhoto?: (index: number) => void;
}

/** Fills its parent. */
export function PhotoCarousel({
  photos,
  contentFit,
  initialIndex = 0,
  onPressPhoto,
}: PhotoCarouselProps) {
  const { Pager } = useServices();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  return (
    <View style={styles.fill}>
      <Pager initialPageIndex={initialIndex} onPageChange={setPageIndex}>
        {photos.map((photo, index) => (
          <View key={photo.id} collapsable={false} style={styles.page}>
            <Pressable
              role={onPressPhoto ? "button" : "img"}
              aria-label={`Photo ${index + 1} of ${photos.length}`}
              onPress={() => onPressPhoto?.(index)}
              style={styles.fill}
            >
              <StoredPhoto photo={photo} contentFit={contentFit} />
            </Pressable>
            <PhotoBackupMark photo={photo} />
          </View>
        ))}
      </Pager>
      {photos.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.dot, index !== pageIndex && styles.inactiveDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A page of react-native-pager-view cannot be sized with flex.
  page: { width: "100%", height: "100%" },
  dots: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    flexDirection: "row",
    gap: 6,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.mediaScrim,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: fixedColors.onMedia },
  inactiveDot: { opacity: 0.4 },
});
