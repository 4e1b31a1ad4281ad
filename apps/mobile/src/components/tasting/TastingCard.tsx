import { memo } from "react";
import { StyleSheet } from "react-native";
import { useEntry } from "@/contexts/collection-context";
import { formatRelativeDate } from "@/lib/domain/calendar-date";
import { formatTitle } from "@/lib/domain/format-bottle";
import type { Tasting } from "@/lib/domain/tasting";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { BottleHeading } from "../bottle/BottleHeading";
import { TouchableCard } from "../Card";
import { Stars } from "./Stars";
import { describeTasting, TastingNotes } from "./TastingNotes";

interface TastingCardProps {
  tasting: Tasting;
  today: string;
  onPress: (bottleId: string) => void;
}

export const TastingCard = memo(function TastingCard({
  tasting,
  today,
  onPress,
}: TastingCardProps) {
  const entry = useEntry(tasting.bottleId);
  if (!entry) return null;
  return (
    <TouchableCard
      testID="tasting-card"
      aria-label={`${formatTitle(entry.bottle)}, ${describeTasting(tasting)}`}
      onPress={() => onPress(tasting.bottleId)}
      style={styles.card}
    >
      <BottleHeading
        bottle={entry.bottle}
        photo={entry.photos[0]}
        trailing={
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.date}
          >
            {formatRelativeDate(tasting.date, today)}
          </AppText>
        }
      >
        <Stars rating={tasting.rating} />
      </BottleHeading>
      <TastingNotes tasting={tasting} maxLineCount={2} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md, marginBottom: spacing.sm },
  date: { alignSelf: "flex-start", marginTop: spacing.xs },
});
