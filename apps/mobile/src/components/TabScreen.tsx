import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "./AppText";

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="headlineLarge"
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
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
