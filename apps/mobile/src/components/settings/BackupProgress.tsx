import { StyleSheet, View } from "react-native";
import { useCollectionState } from "@/contexts/collection-context";
import { formatCount, formatInteger, joinDefined } from "@/lib/domain/text";
import { summarizeBackup } from "@/lib/photo-backup/backup-summary";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";

export function BackupProgress({ userId, onRetry }: { userId: string; onRetry: () => void }) {
  const shardsByKey = useCollectionState((state) => state.shardsByKey);
  const { photoCount, syncedCount, failedUploadCount, failedDeleteCount, failureMessages } =
    summarizeBackup(shardsByKey, userId);
  const failures = joinDefined([
    failedUploadCount > 0 && `${formatInteger(failedUploadCount)} couldn't upload`,
    failedDeleteCount > 0 && `${formatCount(failedDeleteCount, "cloud photo")} couldn't be deleted`,
  ]);
  return (
    <>
      {photoCount > 0 && <ProgressBar fraction={syncedCount / photoCount} color="sealed" />}
      <View style={styles.row}>
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {photoCount === 0
              ? "Photos you add will be backed up"
              : `${formatInteger(syncedCount)} of ${formatInteger(photoCount)} backed up`}
            {failures !== "" && " · "}
            <AppText variant="bodySmall" color="error">
              {failures}
            </AppText>
          </AppText>
          {failureMessages.map((message) => (
            <AppText key={message} variant="bodySmall" color="onSurfaceVariant">
              {failures === "" ? `${message}. Trying again soon.` : `${message}.`}
            </AppText>
          ))}
        </View>
        {failureMessages.length > 0 && (
          <AppButton mode="text" isCompact label="Retry" onPress={onRetry} style={styles.button} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  button: { marginRight: -spacing.md },
});
