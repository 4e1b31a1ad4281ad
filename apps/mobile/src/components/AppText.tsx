import { StyleSheet, Text, type TextProps } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";
import { fonts, fontFamilies, MODERATE_FONT_SCALE_LIMIT } from "@/lib/theme/typography";

interface AppTextProps extends TextProps {
  variant?: keyof typeof fonts;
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
  const isHeading = fonts[variant].fontFamily === fontFamilies.serif;
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MODERATE_FONT_SCALE_LIMIT : undefined}
      {...props}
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
