import { StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";
import { ProgressBar } from "./ProgressBar";

/** Fills the rest of the screen. `fraction` is from 0 to 1. */
export function ProgressState({ message, fraction }: { message: string; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.state}
    >
      <AppText variant="headlineSmall" style={styles.centered}>
        {message}
      </AppText>
      <ProgressBar fraction={fraction} color="primary" />
      <AppText color="onSurfaceVariant" style={styles.centered}>
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, justifyContent: "center", gap: spacing.md, paddingHorizontal: 2 * spacing.xl },
  centered: { textAlign: "center" },
});
