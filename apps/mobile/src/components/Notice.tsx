import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { MODERATE_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useStackedLayout } from "./use-stacked-layout";

const TONES = {
  error: {
    background: "errorContainer",
    content: "onErrorContainer",
    icon: "alert-circle-outline",
  },
  info: { background: "whiskeyContainer", content: "whiskey", icon: "information-outline" },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = "error", action }: NoticeProps) {
  const colors = useColors();
  const { background, content, icon } = TONES[tone];
  const isStacked = useStackedLayout();
  useAnnouncement(tone === "error" ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={content} />
      <AppText
        role={tone === "error" ? "alert" : undefined}
        aria-live="polite"
        color={content}
        maxFontSizeMultiplier={MODERATE_FONT_SCALE_LIMIT}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <AppButton {...action} mode="text" isCompact style={isStacked && styles.stackedAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  stackedAction: { width: "100%" },
  message: { flex: 1, paddingVertical: 10 },
});
