import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { radii, spacing } from "@/lib/theme/metrics";
import { AppButton, type AppButtonProps } from "./AppButton";
import { AppText } from "./AppText";

interface AppDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** In order of preference, above the button that dismisses the dialog. */
  actions: AppButtonProps[];
  dismissLabel?: string;
  onDismiss: () => void;
}

/** Visible while it is mounted. */
export function AppDialog({
  title,
  message,
  children,
  actions,
  dismissLabel = "Cancel",
  onDismiss,
}: AppDialogProps) {
  // The keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          {message && (
            <AppText variant="bodyLarge" color="onSurfaceVariant">
              {message}
            </AppText>
          )}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton key={action.label} {...action} />
            ))}
            <AppButton mode="text" label={dismissLabel} onPress={onDismiss} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%", borderRadius: radii.sheet },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
