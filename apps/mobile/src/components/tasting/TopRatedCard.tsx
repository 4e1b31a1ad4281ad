import { memo } from "react";
import { StyleSheet } from "react-native";
import { formatRelativeDate } from "@/lib/domain/calendar-date";
import { formatTitle } from "@/lib/domain/format-bottle";
import { formatRating } from "@/lib/domain/ratings";
import { formatCount } from "@/lib/domain/text";
import type { RatedBottle } from "@/lib/domain/top-rated";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { BottleHeading } from "../bottle/BottleHeading";
import { TouchableCard } from "../Card";
import { RatingFigure } from "./RatingFigure";

const HIGHLIGHTED_RANK_COUNT = 3;

interface TopRatedCardProps {
  ratedBottle: RatedBottle;
  rank: number;
  today: string;
  onPress: (bottleId: string) => void;
}

export const TopRatedCard = memo(function TopRatedCard({
  ratedBottle,
  rank,
  today,
  onPress,
}: TopRatedCardProps) {
  const { entry, averageRating, latestTasting } = ratedBottle;
  const details = `${formatCount(entry.tastings.length, "tasting")} · ${formatRelativeDate(latestTasting.date, today)}`;
  return (
    <TouchableCard
      testID="top-rated-card"
      aria-label={`Number ${rank}, ${formatTitle(entry.bottle)}, rated ${formatRating(averageRating)}, ${details}`}
      onPress={() => onPress(entry.bottle.id)}
      style={styles.card}
    >
      <AppText
        variant="titleLarge"
        color={rank <= HIGHLIGHTED_RANK_COUNT ? "whiskey" : "onSurfaceVariant"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.rank}
      >
        {rank}
      </AppText>
      <BottleHeading
        bottle={entry.bottle}
        photo={entry.photos[0]}
        trailing={<RatingFigure rating={averageRating} variant="titleLarge" />}
      >
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {details}
        </AppText>
      </BottleHeading>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingRight: spacing.md,
    marginBottom: spacing.sm,
  },
  rank: { minWidth: 26, textAlign: "center" },
});
