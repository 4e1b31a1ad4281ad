import { useWindowDimensions } from "react-native";

/** In points at the default font size. A 320 pt screen falls below it at a font scale of 1.34. */
const MIN_ROW_LAYOUT_WIDTH = 240;

/** True when the system font is too large for the screen to fit two texts side by side. */
export function useStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
