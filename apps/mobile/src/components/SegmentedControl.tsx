import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Not called for the option that is already selected. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? "onSurface" : "onSurfaceVariant";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.selectedSegment }],
              ]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={contentColor} />}
              <AppText
                variant="labelLarge"
                color={contentColor}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.pill },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.16)" },
  label: { flexShrink: 1, textAlign: "center" },
});
