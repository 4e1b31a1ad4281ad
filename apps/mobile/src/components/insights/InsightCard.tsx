import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";

interface InsightCardProps {
  title: string;
  figure?: string;
  /** Replaces `children`, and says which detail would fill the card. */
  emptyMessage: string | false;
  children: ReactNode;
}

export function InsightCard({ title, figure, emptyMessage, children }: InsightCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
        {figure && !emptyMessage && <AppText variant="titleSmall">{figure}</AppText>}
      </View>
      {emptyMessage ? <AppText color="onSurfaceVariant">{emptyMessage}</AppText> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
