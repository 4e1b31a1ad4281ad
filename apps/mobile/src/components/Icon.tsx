import { StyleSheet, Text } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";
import { fontFamilies } from "@/lib/theme/typography";
import codePointsByName from "../../assets/icon-glyphs.json";

/** To use another Material Design icon, add its name to icon-glyphs.json and run `npm run icons:font`. */
export type IconName = keyof typeof codePointsByName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = "onSurfaceVariant" }: IconProps) {
  return renderPaperIcon({ name, size, color: useColors()[color] });
}

function isIconName(name: string): name is IconName {
  return name in codePointsByName;
}

export function renderPaperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}) {
  if (!isIconName(name))
    throw new Error(`name must be a key of icon-glyphs.json, received "${name}"`);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { color, fontSize: size }]}
    >
      {String.fromCodePoint(codePointsByName[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: fontFamilies.icons } });
