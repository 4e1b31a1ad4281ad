import { Keyboard, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT, MODERATE_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { HeaderButton } from "../HeaderButton";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";

interface PickerButtonProps {
  label: string;
  value: string | undefined;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an outlined input, and opens a picker. */
export function PickerButton({ label, value, icon, onPress, onClear }: PickerButtonProps) {
  const colors = useColors();
  const isClearable = onClear && value !== undefined;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View
      style={[styles.outline, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Touchable
        role="button"
        aria-label={`${label}: ${value ?? "not set"}`}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText
          variant="bodyLarge"
          color={value ? "onSurface" : "onSurfaceVariant"}
          maxFontSizeMultiplier={MODERATE_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {value ?? label}
        </AppText>
        {!isClearable && <Icon name={icon} size={20} />}
      </Touchable>
      {isClearable && (
        <HeaderButton
          icon="close"
          label={`Clear ${label.toLowerCase()}`}
          iconColor={colors.onSurfaceVariant}
          onPress={onClear}
        />
      )}
      {value && (
        <View aria-hidden style={styles.label}>
          <View style={[styles.outlineGap, { backgroundColor: colors.background }]} />
          <AppText
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.labelText}
          >
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    minHeight: 52,
    marginTop: 6,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radii.input,
  },
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 15,
    paddingRight: spacing.md,
  },
  value: { flex: 1 },
  label: { position: "absolute", top: -8, left: 9, pointerEvents: "none" },
  outlineGap: { position: "absolute", top: 6, left: 0, right: 0, height: 2 },
  labelText: { paddingHorizontal: 6, fontSize: 12, lineHeight: 14 },
});
