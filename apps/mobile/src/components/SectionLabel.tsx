import { StyleSheet, type TextProps } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";

export function SectionLabel({ children, style }: Pick<TextProps, "children" | "style">) {
  return (
    <AppText
      role="heading"
      variant="labelSmall"
      color="onSurfaceVariant"
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
