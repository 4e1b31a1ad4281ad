import { useAnnouncement } from "@/hooks/use-announcement";
import type { ArchiveTask } from "@/lib/archive/archive-error-message";
import { AppButton } from "../AppButton";
import { IconTile } from "../IconTile";
import { MessageState } from "../MessageState";

const LABELS_BY_TASK = {
  backup: { title: "Couldn't create the backup", retryLabel: "Try again" },
  validation: { title: "Can't restore this file", retryLabel: "Choose another file" },
  restore: { title: "The restore didn't finish", retryLabel: "Try again" },
};

interface ArchiveFailureProps {
  task: ArchiveTask;
  message: string;
  onRetry: () => void;
  onCancel: () => void;
}

export function ArchiveFailure({ task, message, onRetry, onCancel }: ArchiveFailureProps) {
  const { title, retryLabel } = LABELS_BY_TASK[task];
  useAnnouncement(`${title}. ${message}`);
  return (
    <MessageState
      illustration={<IconTile name="archive-alert-outline" isLarge />}
      title={title}
      message={message}
    >
      <AppButton label={retryLabel} onPress={onRetry} />
      <AppButton mode="text" label="Cancel" onPress={onCancel} />
    </MessageState>
  );
}
