import { useShowToast } from "@/contexts/toast-context";
import type { WrittenArchive } from "@/lib/archive/write-archive";
import { formatCount } from "@/lib/domain/text";
import { logHandledError } from "@/lib/log";
import { AppButton } from "../AppButton";
import { ArchiveResult } from "./ArchiveResult";

interface BackupResultProps {
  archive: WrittenArchive;
  onShare: () => Promise<void>;
  onDone: () => void;
}

export function BackupResult({ archive, onShare, onDone }: BackupResultProps) {
  const showToast = useShowToast();
  const { manifest, missingPhotoCount } = archive;

  function shareAgain() {
    onShare().catch((error: unknown) => {
      logHandledError(error);
      showToast({ message: "Couldn't share the backup. Try again." });
    });
  }

  return (
    <ArchiveResult
      title="Backup created"
      message="It only protects you once it's off this phone. If you haven't saved or sent it yet, share it again."
      counts={manifest.counts}
      warnings={[
        missingPhotoCount > 0 &&
          `Left out: ${formatCount(missingPhotoCount, "photo")} that couldn't be found on this phone.`,
        !manifest.isComplete &&
          "Some of your data couldn't be read and was left out. Keep your earlier backups too.",
      ]}
    >
      <AppButton mode="tonal" label="Share again" onPress={shareAgain} />
      <AppButton label="Done" onPress={onDone} />
    </ArchiveResult>
  );
}
