import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import type { Photo } from "@/lib/domain/photo";
import { getUploadState } from "@/lib/domain/upload-state";
import { spacing } from "@/lib/theme/metrics";
import { Badge } from "../Badge";

/** Marks a photo that the signed-in account does not have yet. */
export function PhotoBackupMark({ photo }: { photo: Photo }) {
  const { userId } = useSettings();
  const uploadState = userId && getUploadState(photo, userId);
  if (!uploadState || uploadState === "synced") return null;
  return (
    <View style={styles.mark}>
      {uploadState === "failed" ? (
        <Badge tone="error" icon="cloud-alert-outline" label="Not backed up" />
      ) : (
        <Badge tone="empty" icon="cloud-upload-outline" label="Waiting" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
