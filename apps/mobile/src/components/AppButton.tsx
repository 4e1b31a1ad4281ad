import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";
import { radii, spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { MODERATE_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const COLORS_BY_MODE = {
  filled: { background: "primary", label: "onPrimary" },
  tonal: { background: "primaryContainer", label: "primary" },
  destructive: { background: "error", label: "onError" },
  text: { background: undefined, label: "primary" },
} satisfies Record<string, { background: ColorName | undefined; label: ColorName }>;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  mode?: keyof typeof COLORS_BY_MODE;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, its label wraps instead of being cut off at large font sizes. */
export function AppButton({
  label,
  mode = "filled",
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...props
}: AppButtonProps) {
  const colors = useColors();
  const { background, label: enabledLabelColor } = COLORS_BY_MODE[mode];
  const labelColor = isDisabled ? "onSurfaceDisabled" : enabledLabelColor;
  const backgroundColor = background && colors[isDisabled ? "surfaceDisabled" : background];
  return (
    <Touchable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={props.onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={labelColor} />}
      <AppText
        variant={isCompact ? "labelLarge" : "titleSmall"}
        color={labelColor}
        maxFontSizeMultiplier={MODERATE_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: TOUCH_TARGET, gap: spacing.xs },
  label: { flexShrink: 1, textAlign: "center" },
});
