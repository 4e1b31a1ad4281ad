import Slider from "@react-native-community/slider";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { formatRating, getRatingCaption } from "@/lib/domain/ratings";
import { MAX_RATING, MIN_RATING, RATING_STEP } from "@/lib/domain/tasting";
import { formatCount } from "@/lib/domain/text";
import { playSelectionHaptic } from "@/lib/haptics";
import { spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { FieldFrame } from "../form/FieldFrame";
import { useFieldState } from "../form/use-field-state";
import { Touchable } from "../Touchable";
import { Star, STAR_NUMBERS } from "./Stars";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function RatingField() {
  const colors = useColors();
  const { field, value: rating, errorMessage } = useFieldState<number | undefined>();
  const caption = getRatingCaption(rating);

  function changeRating(requestedRating: number) {
    const nextRating = Math.min(MAX_RATING, Math.max(MIN_RATING, requestedRating));
    if (nextRating === rating) return;
    playSelectionHaptic();
    field.handleChange(nextRating);
  }

  function stepRating({ nativeEvent }: AccessibilityActionEvent) {
    changeRating(
      (rating ?? 0) + (nativeEvent.actionName === "increment" ? RATING_STEP : -RATING_STEP),
    );
  }

  return (
    <FieldFrame>
      <Card style={[styles.card, errorMessage !== undefined && { borderColor: colors.error }]}>
        <View style={styles.readout}>
          {rating !== undefined && <AppText variant="displaySmall">{formatRating(rating)}</AppText>}
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {caption}
          </AppText>
        </View>
        <View style={styles.stars}>
          {STAR_NUMBERS.map((starNumber) => (
            <Touchable
              key={starNumber}
              role="button"
              aria-label={formatCount(starNumber, "star")}
              accessibilityHint="Tap again for half a star less"
              onPress={() =>
                changeRating(rating === starNumber ? starNumber - RATING_STEP : starNumber)
              }
              style={styles.star}
            >
              <Star starNumber={starNumber} rating={rating ?? 0} size={42} />
            </Touchable>
          ))}
        </View>
        {/* The native sliders step by a percentage under a screen reader, so this view does the stepping. */}
        <View
          accessible
          // iOS gives role="slider" no adjustable trait.
          accessibilityRole="adjustable"
          aria-label="Rating"
          aria-valuemin={0}
          aria-valuemax={MAX_RATING / RATING_STEP}
          aria-valuenow={(rating ?? 0) / RATING_STEP}
          aria-valuetext={rating === undefined ? "Not rated" : `${rating} of 5 stars, ${caption}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepRating}
          style={styles.sliderFrame}
        >
          <View aria-hidden>
            <Slider
              testID="rating-slider"
              minimumValue={MIN_RATING}
              maximumValue={MAX_RATING}
              step={RATING_STEP}
              value={rating ?? MIN_RATING}
              onValueChange={changeRating}
              onSlidingComplete={changeRating}
              tapToSeek
              minimumTrackTintColor={colors.rating}
              maximumTrackTintColor={colors.outlineVariant}
              thumbTintColor={rating === undefined ? colors.outline : colors.rating}
              style={styles.slider}
            />
          </View>
        </View>
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 0, paddingBottom: spacing.xs },
  readout: {
    minHeight: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
  stars: { flexDirection: "row" },
  star: { width: 50, height: 50, alignItems: "center", justifyContent: "center" },
  sliderFrame: { width: "100%", maxWidth: 270 },
  slider: { height: TOUCH_TARGET },
});
