import { StyleSheet, Text, type TextProps } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";
import { fonts, MODERATE_FONT_SCALE_LIMIT } from "@/lib/theme/typography";

interface AppTextProps extends TextProps {
  variant?: Exclude<keyof typeof fonts, "default">;
  color?: ColorName;
}

/** Text in a theme font and color. The `labelSmall` variant is set in capitals. */
export function AppText({
  variant = "bodyMedium",
  color = "onSurface",
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const isHeading = fonts[variant].fontSize >= fonts.titleLarge.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MODERATE_FONT_SCALE_LIMIT : undefined}
      {...props}
      // Unlike View, Text does not map aria-live to the native property.
      accessibilityLiveRegion={props["aria-live"] === "polite" ? "polite" : undefined}
      style={[
        fonts[variant],
        variant === "labelSmall" && styles.capitals,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ capitals: { textTransform: "uppercase" } });
