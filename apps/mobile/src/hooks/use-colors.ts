import { useTheme } from "react-native-paper";
import type { ThemeColors } from "@/lib/theme/colors";
import type { AppTheme } from "@/lib/theme/themes";

export function useColors(): ThemeColors {
  return useTheme<AppTheme>().colors;
}
