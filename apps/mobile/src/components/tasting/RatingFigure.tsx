import { StyleSheet, View } from "react-native";
import { formatRating } from "@/lib/domain/ratings";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

const STAR_SIZES = { labelMedium: 16, titleLarge: 20, headlineMedium: 24 };

interface RatingFigureProps {
  rating: number;
  variant?: keyof typeof STAR_SIZES;
}

/** One star and a number. */
export function RatingFigure({ rating, variant = "labelMedium" }: RatingFigureProps) {
  return (
    <View style={styles.figure}>
      <Icon name="star" size={STAR_SIZES[variant]} color="rating" />
      <AppText variant={variant} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatRating(rating)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", alignItems: "center", gap: 2 },
});
