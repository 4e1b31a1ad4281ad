import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";

interface MessageStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

/** An empty, error or not-found state inside a list. */
export function InlineMessageState({ illustration, title, message, children }: MessageStateProps) {
  return (
    <View style={styles.state}>
      {illustration}
      <AppText role="heading" variant="headlineSmall" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** The same, centered in the rest of the screen. */
export function MessageState(props: MessageStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <InlineMessageState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center" },
  state: { alignItems: "center", gap: spacing.md, padding: spacing.xl },
  title: { marginTop: spacing.md, textAlign: "center" },
  message: { maxWidth: 320, textAlign: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.sm, width: 260, maxWidth: "100%" },
});
