import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { MessageState } from "./MessageState";
import { ProgressBar } from "./ProgressBar";

interface ProgressStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** A whole number from 0 to 100. */
  percent: number;
  onStop?: () => void;
}

/** Fills the rest of the screen during a long task. */
export function ProgressState({ icon, title, message, percent, onStop }: ProgressStateProps) {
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
      {onStop && <AppButton mode="text" label="Stop" onPress={onStop} />}
    </MessageState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  percent: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
