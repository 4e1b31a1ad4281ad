import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { TOUCH_TARGET } from "@/lib/theme/metrics";
import type { IconName } from "./Icon";

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: string;
  containerColor?: string;
  isDisabled?: boolean;
}

export function HeaderButton({
  icon,
  label,
  onPress,
  iconColor,
  containerColor,
  isDisabled,
}: HeaderButtonProps) {
  const colors = useColors();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      iconColor={iconColor ?? colors.onSurface}
      containerColor={containerColor}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
