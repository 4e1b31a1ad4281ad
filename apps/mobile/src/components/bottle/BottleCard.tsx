import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { describeEntry, formatCardDetails } from "@/lib/domain/format-bottle";
import { getAverageRating } from "@/lib/domain/ratings";
import type { ProofUnit } from "@/lib/domain/settings";
import { capitalizeText, formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { TouchableCard } from "../Card";
import { RatingFigure } from "../tasting/RatingFigure";
import { BottleHeading } from "./BottleHeading";

interface BottleCardProps {
  entry: BottleEntry;
  proofUnit: ProofUnit;
  onPress: (bottleId: string) => void;
}

export const BottleCard = memo(function BottleCard({ entry, proofUnit, onPress }: BottleCardProps) {
  const { bottle } = entry;
  const details = formatCardDetails(bottle, proofUnit);
  const averageRating = getAverageRating(entry.tastings);
  const hasSeveral = bottle.quantity > 1;
  return (
    <TouchableCard
      testID="bottle-card"
      aria-label={describeEntry(entry, proofUnit)}
      onPress={() => onPress(bottle.id)}
      style={styles.card}
    >
      <BottleHeading
        bottle={bottle}
        photo={entry.photos[0]}
        isDimmed={bottle.status === "empty"}
        trailing={
          <View style={styles.trailing}>
            <Badge label={capitalizeText(bottle.status)} tone={bottle.status} />
            <View style={styles.figures}>
              {hasSeveral && (
                <AppText
                  variant="bodySmall"
                  color="onSurfaceVariant"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  ×{formatInteger(bottle.quantity)}
                </AppText>
              )}
              {averageRating !== undefined && <RatingFigure rating={averageRating} />}
            </View>
          </View>
        }
      >
        {details !== "" && (
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </BottleHeading>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingRight: spacing.md, marginBottom: spacing.sm },
  trailing: { alignItems: "flex-end", gap: 6 },
  figures: { minHeight: 18, flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
