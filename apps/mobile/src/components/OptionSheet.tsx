import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { radii, SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  /** Set on every option of a single choice, and on none of a list of actions. */
  isSelected?: boolean;
  onPress: () => void;
}

interface OptionSheetProps {
  title: string;
  options: SheetOption[];
  /** Also called before an option's `onPress`. */
  onDismiss: () => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Close menu"
    />
  );
}

/** Replaces the default background, which presents itself to screen readers as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: useColors().surface }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useColors().outlineVariant }]} />;
}

function OptionRow({ label, description, icon, isSelected, onPress }: SheetOption) {
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? "radio" : "button"}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      {icon && <IconTile name={icon} />}
      <View style={styles.optionText}>
        <AppText variant="titleSmall">{label}</AppText>
        {description && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {!isChoice && <Icon name="chevron-right" />}
      {isSelected && <Icon name="check-circle" color="primary" />}
    </Touchable>
  );
}

/** A bottom sheet of actions or choices. Visible while it is mounted. */
export function OptionSheet({ title, options, onDismiss }: OptionSheetProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  const hasChosenRef = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    // The sheet library does not handle Android's back button.
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function chooseOption(option: SheetOption) {
    // The rows stay mounted while the sheet closes.
    if (hasChosenRef.current) return;
    hasChosenRef.current = true;
    onDismiss();
    option.onPress();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // This fires after the closing animation, when the chosen option may have opened something else.
      onDismiss={() => !hasChosenRef.current && onDismiss()}
      topInset={insets.top}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <AppText role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </AppText>
          {options.map((option) => (
            <OptionRow key={option.label} {...option} onPress={() => chooseOption(option)} />
          ))}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2, marginVertical: 10 },
  content: { paddingHorizontal: SCREEN_MARGIN + spacing.xs },
  title: { paddingVertical: spacing.sm },
  option: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: spacing.sm,
  },
  optionText: { flex: 1 },
});
