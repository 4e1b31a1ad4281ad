import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { RegisterFieldViewContext } from "./form-contexts";
import { SuggestedBadge } from "./SuggestedBadge";
import { useFieldState } from "./use-field-state";

interface FieldFrameProps {
  /** For a control that has no label of its own. */
  label?: string;
  hint?: string;
  children: ReactNode;
}

/** Surrounds a field's control with its label and its error. */
export function FieldFrame({ label, hint, children }: FieldFrameProps) {
  const { field, errorMessage, isSuggested } = useFieldState();
  const registerFieldView = use(RegisterFieldViewContext);
  useAnnouncement(errorMessage);
  return (
    <View ref={(view) => registerFieldView(field.name, view)} collapsable={false}>
      {label && (
        <View style={styles.labelRow}>
          <AppText variant="labelSmall" color={errorMessage ? "error" : "onSurfaceVariant"}>
            {label}
          </AppText>
          {isSuggested && <SuggestedBadge fieldLabel={label} />}
        </View>
      )}
      {children}
      {errorMessage && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          color="error"
          style={styles.message}
        >
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.message}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    minHeight: 24,
    marginBottom: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
