import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { fixedColors } from "@/lib/theme/colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { CameraAction } from "./CameraButtons";
import { CameraFrame } from "./CameraFrame";

const CAPTION = "Reading the label…";

export function ReadingLabel({ imageUri, onCancel }: { imageUri: string; onCancel: () => void }) {
  useAnnouncement(CAPTION);
  return (
    <CameraFrame
      picture={<Image source={{ uri: imageUri }} accessibilityLabel="" style={styles.photo} />}
      caption={CAPTION}
      overlay={
        <View style={styles.spinner}>
          <ActivityIndicator size="large" color={fixedColors.onMedia} aria-label={CAPTION} />
        </View>
      }
      controls={<CameraAction icon="close-circle-outline" label="Cancel" onPress={onCancel} />}
    />
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, opacity: 0.7 },
  spinner: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.mediaScrim,
  },
});
