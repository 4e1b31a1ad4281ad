import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";

/** With one row of buttons at the default font size, above the bottom inset. */
export const FOOTER_HEIGHT = 75;

interface ScreenFooterProps extends Pick<ViewProps, "onLayout"> {
  notice?: ReactNode;
  /** Buttons, which share the width. */
  children: ReactNode;
}

export function ScreenFooter({ notice, children, onLayout }: ScreenFooterProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      {notice}
      <View style={styles.buttons}>
        {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    borderTopWidth: 1,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
