import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Photo } from "@/lib/domain/photo";
import { fixedColors } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { HeaderButton } from "../HeaderButton";
import { PhotoCarousel } from "./PhotoCarousel";

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onDismiss: () => void;
}

/** The photos at full screen. Visible while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onDismiss }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <HeaderButton
            icon="close"
            label="Close photos"
            iconColor={fixedColors.onMedia}
            onPress={onDismiss}
          />
        </View>
        <PhotoCarousel photos={photos} initialIndex={initialIndex} contentFit="contain" />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  header: { padding: spacing.sm },
});
