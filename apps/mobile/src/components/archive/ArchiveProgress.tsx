import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ArchiveTask } from "@/lib/archive/archive-error-message";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { MessageState } from "../MessageState";
import { ProgressBar } from "../ProgressBar";

const CONTENT_BY_TASK = {
  backup: {
    icon: "archive-arrow-up-outline",
    title: "Creating your backup",
    message: "Keep Dramvine open. Next, you'll choose where to save it.",
  },
  validation: {
    icon: "archive-search-outline",
    title: "Checking the file",
    message: "Nothing on this phone changes yet.",
  },
  restore: {
    icon: "backup-restore",
    title: "Restoring",
    message: "Keep Dramvine open. If you stop, restore the same file later to finish.",
  },
} as const;

interface ArchiveProgressProps {
  task: ArchiveTask;
  percent: number;
  onStop: () => void;
}

export function ArchiveProgress({ task, percent, onStop }: ArchiveProgressProps) {
  const { icon, title, message } = CONTENT_BY_TASK[task];
  useAnnouncement(title);
  return (
    <MessageState illustration={<IconTile name={icon} isLarge />} title={title} message={message}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <ProgressBar fraction={percent / 100} color="primary" />
        <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.percent}>
          {percent}%
        </AppText>
      </View>
      <AppButton mode="text" label="Stop" onPress={onStop} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  percent: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
