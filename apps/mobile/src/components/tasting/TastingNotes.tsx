import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatDate } from "@/lib/domain/calendar-date";
import { TASTING_ASPECTS } from "@/lib/domain/descriptors";
import type { Tasting } from "@/lib/domain/tasting";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { useStackedLayout } from "../use-stacked-layout";

const LABEL_WIDTH = 58;

function listNotes(tasting: Tasting): { label: string; text: string }[] {
  return [...TASTING_ASPECTS, "notes" as const].flatMap((label) => {
    const text = tasting[label];
    return text ? { label, text } : [];
  });
}

/** The tasting as a screen reader announces it. */
export function describeTasting(tasting: Tasting): string {
  const notes = listNotes(tasting).map(({ label, text }) => `${label}: ${text}`);
  return [`${tasting.rating} of 5 stars`, formatDate(tasting.date), ...notes].join(", ");
}

export function TastingNotes({
  tasting,
  maxLineCount,
}: {
  tasting: Tasting;
  maxLineCount?: number;
}) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useStackedLayout();
  return listNotes(tasting).map(({ label, text }) => (
    <View key={label} style={!isStacked && styles.row}>
      <AppText
        variant="labelSmall"
        color="onSurfaceVariant"
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <AppText numberOfLines={maxLineCount} style={!isStacked && styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  text: { flex: 1 },
});
