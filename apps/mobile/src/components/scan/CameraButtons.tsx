import { StyleSheet, View } from "react-native";
import { fixedColors } from "@/lib/theme/colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { renderPaperIcon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";

const SHUTTER_SIZE = 76;

export function CameraAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.action}>
      {renderPaperIcon({ name: icon, size: 26, color: fixedColors.onMedia })}
      <AppText
        variant="bodySmall"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.actionLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function Shutter({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  return (
    <Touchable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutter, isDisabled && styles.disabled]}
    >
      <View style={styles.shutterCenter} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: SHUTTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  actionLabel: { paddingHorizontal: spacing.sm, color: fixedColors.onMedia, textAlign: "center" },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: fixedColors.onMedia,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: fixedColors.onMedia },
  disabled: { opacity: 0.4 },
});
