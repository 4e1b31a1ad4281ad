import { StyleSheet } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="labelSmall" color="onSurfaceVariant" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
