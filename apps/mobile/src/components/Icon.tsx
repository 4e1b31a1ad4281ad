import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "@/hooks/use-colors";
import type { ColorName } from "@/lib/theme/colors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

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
  return name in MaterialCommunityIcons.glyphMap;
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
  if (!isIconName(name)) throw new Error(`name must be a Material Design icon, received "${name}"`);
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
