import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export type BadgeTone = "sealed" | "open" | "empty" | "wine" | "whiskey" | "error";

interface BadgeProps {
  label: string;
  tone: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText
        variant="labelMedium"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { fontSize: 12 },
});
