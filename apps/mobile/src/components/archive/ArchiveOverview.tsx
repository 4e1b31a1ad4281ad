import { useState } from "react";
import {
  useCollectionState,
  useEntries,
  useSettings,
  useWishlist,
} from "@/contexts/collection-context";
import { countRecords } from "@/lib/archive/archive-format";
import { formatDate } from "@/lib/domain/calendar-date";
import { AppButton } from "../AppButton";
import { AppDialog } from "../AppDialog";
import { AppText } from "../AppText";
import { ScreenScroll } from "../ScreenScroll";
import { UnreadableDataNotice } from "../UnreadableDataNotice";
import { ArchiveCard } from "./ArchiveCard";
import { CountFigures } from "./CountFigures";

interface ArchiveOverviewProps {
  onCreateBackup: () => void;
  onChooseFile: () => void;
}

export function ArchiveOverview({ onCreateBackup, onChooseFile }: ArchiveOverviewProps) {
  const counts = countRecords(useEntries(), useWishlist());
  const { lastBackupDate } = useSettings();
  const hasUnreadableData = useCollectionState((state) => state.unreadableKeys.size > 0);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEmpty = counts.bottleCount + counts.wishlistItemCount === 0;
  return (
    <ScreenScroll>
      <UnreadableDataNotice />
      <ArchiveCard
        icon="archive-arrow-up-outline"
        title="Full backup"
        subtitle={lastBackupDate ? `Last backup ${formatDate(lastBackupDate)}` : "No backup yet"}
      >
        <CountFigures counts={counts} />
        <AppText color="onSurfaceVariant">
          {isEmpty
            ? "There's nothing to back up yet. Add a bottle, or restore a backup below."
            : "One file with all of this and your display settings, but not your sign-in. Keep it somewhere other than this phone."}
        </AppText>
        <AppButton
          label="Create backup"
          icon="export-variant"
          isDisabled={isEmpty}
          onPress={hasUnreadableData ? () => setIsConfirming(true) : onCreateBackup}
        />
      </ArchiveCard>
      <ArchiveCard icon="backup-restore" title="Restore" subtitle="From a Dramvine backup file">
        <AppText color="onSurfaceVariant">
          You&apos;ll see what the file holds before anything changes. Restoring never deletes
          what&apos;s on this phone.
        </AppText>
        <AppButton
          mode={isEmpty ? "filled" : "tonal"}
          label="Choose a file"
          onPress={onChooseFile}
        />
      </ArchiveCard>
      {isConfirming && (
        <AppDialog
          title="This backup would be incomplete"
          message="Some of your data can't be read, so it would be left out. Keep your earlier backups too."
          actions={[{ label: "Back up the rest", onPress: onCreateBackup }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScreenScroll>
  );
}
