import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/lib/navigation";
import { fixedColors } from "@/lib/theme/colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { HeaderButton } from "../HeaderButton";

interface CameraFrameProps {
  /** Fills the screen, behind everything else. */
  picture: ReactNode;
  caption: string;
  headerAction?: ReactNode;
  /** Drawn inside the frame guide. */
  overlay?: ReactNode;
  controls: ReactNode;
}

/** The dark layout of the Scan screen, with the frame guide. */
export function CameraFrame({
  picture,
  caption,
  headerAction,
  overlay,
  controls,
}: CameraFrameProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {picture}
      <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <HeaderButton icon="close" label="Close" iconColor={fixedColors.onMedia} onPress={goBack} />
        <AppText
          role="heading"
          variant="titleLarge"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          Scan label
        </AppText>
        {headerAction}
      </View>
      <View style={styles.viewfinder}>
        <View style={styles.guide}>{overlay}</View>
        <View style={styles.captionPill}>
          <AppText
            aria-live="polite"
            variant="bodyLarge"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.xl }]}>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: 6,
    backgroundColor: fixedColors.mediaScrim,
  },
  title: { flex: 1, color: fixedColors.onMedia },
  viewfinder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
  guide: {
    width: "84%",
    height: 390,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.sheet,
    borderColor: fixedColors.onMedia,
  },
  captionPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: fixedColors.mediaScrim,
  },
  caption: { color: fixedColors.onMedia, textAlign: "center" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.xl,
    backgroundColor: fixedColors.mediaScrim,
  },
});
