import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";
import type { MonthlySpending } from "@/lib/domain/insights/spending";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

const HEIGHT = 96;
const BASELINE_HEIGHT = 2;

interface SpendingChartProps {
  months: MonthlySpending[];
  onPress: (month: MonthlySpending) => void;
}

/** Hidden from screen readers: the card lists the same months as full-size rows. */
export function SpendingChart({ months, onPress }: SpendingChartProps) {
  const colors = useColors();
  const scale = HEIGHT / Math.max(...months.map(({ value }) => value), 1);
  return (
    <View aria-hidden style={styles.chart}>
      {months.map((month) => (
        <Touchable
          key={month.key}
          testID={`spending-bar-${month.key}`}
          tabIndex={-1}
          disabled={month.entries.length === 0}
          onPress={() => onPress(month)}
          style={styles.column}
        >
          <Svg width="100%" height={HEIGHT}>
            <Rect
              y={HEIGHT - BASELINE_HEIGHT}
              width="100%"
              height={BASELINE_HEIGHT}
              fill={colors.outlineVariant}
            />
            <Rect
              y={HEIGHT - month.value * scale}
              width="100%"
              height={month.value * scale}
              rx={2}
              fill={colors.rating}
            />
            <Rect
              y={HEIGHT - month.wineAmount * scale}
              width="100%"
              height={month.wineAmount * scale}
              fill={colors.wine}
            />
          </Svg>
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {month.label.charAt(0)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginTop: spacing.xs },
  column: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: 3 },
});
