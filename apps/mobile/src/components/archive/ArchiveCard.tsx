import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";

interface ArchiveCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function ArchiveCard({ icon, title, subtitle, children }: ArchiveCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} />
        <View style={styles.title}>
          <AppText role="heading" variant="titleSmall">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
