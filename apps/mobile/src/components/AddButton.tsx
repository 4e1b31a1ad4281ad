import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { SCREEN_MARGIN } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";

interface AddButtonProps {
  label?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function AddButton({ label = "Add", accessibilityLabel, onPress }: AddButtonProps) {
  const colors = useColors();
  return (
    <FAB
      icon="plus"
      label={label}
      accessibilityLabel={accessibilityLabel}
      labelMaxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
});
