import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { goBack } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { HeaderButton } from "./HeaderButton";

const EXIT_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "close", label: "Close" },
} as const;

interface StackScreenProps {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  onExit?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  exitButton = "back",
  onExit = goBack,
  actions,
  children,
}: StackScreenProps) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <HeaderButton {...EXIT_BUTTONS[exitButton]} onPress={onExit} />
        <AppText
          role="heading"
          variant="titleLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
