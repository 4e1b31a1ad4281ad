import { router } from "expo-router";
import type { RestoreCounts } from "@/lib/archive/restore-batch";
import { MAX_PHOTO_COUNT } from "@/lib/domain/bottle";
import { formatCount } from "@/lib/domain/text";
import { AppButton } from "../AppButton";
import { ArchiveResult } from "./ArchiveResult";

export function RestoreResult({ counts, onDone }: { counts: RestoreCounts; onDone: () => void }) {
  const { excessPhotoCount, blockedRecordCount } = counts;
  const hasChanges =
    counts.bottleCount + counts.tastingCount + counts.wishlistItemCount + counts.photoCount > 0;
  const hasOmissions = excessPhotoCount + blockedRecordCount > 0;
  const unchangedMessage = `This phone already has everything ${hasOmissions ? "else " : ""}in the backup.`;
  return (
    <ArchiveResult
      title={hasChanges ? "Backup restored" : "Nothing new to restore"}
      message={hasChanges ? "Here's what was added or updated." : unchangedMessage}
      counts={hasChanges ? counts : undefined}
      warnings={[
        excessPhotoCount > 0 &&
          `Left out: ${formatCount(excessPhotoCount, "photo")} past the limit of ${MAX_PHOTO_COUNT} per bottle.`,
        blockedRecordCount > 0 &&
          `Left out: ${formatCount(blockedRecordCount, "item")} that would overwrite data this phone can't read. Keep this backup, tap Retry on the Shelf, then restore again.`,
      ]}
    >
      <AppButton mode="tonal" label="Done" onPress={onDone} />
      <AppButton label="View your shelf" onPress={() => router.dismissTo("/")} />
    </ArchiveResult>
  );
}
