import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, SCREEN_MARGIN, spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { fontFamilies } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A 32 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  icon,
  accessibilityLabel,
}: ChipProps) {
  const colors = useColors();
  const contentColor = isSelected ? "onPrimary" : "onSurface";
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="bodySmall" color={contentColor} style={styles.label} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls past the screen margins. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipRadioGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const CHIP_GAP = 5;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { fontFamily: fontFamilies.medium, flexShrink: 1, maxWidth: 260 },
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { alignItems: "center", gap: CHIP_GAP, paddingHorizontal: SCREEN_MARGIN },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: CHIP_GAP },
});
