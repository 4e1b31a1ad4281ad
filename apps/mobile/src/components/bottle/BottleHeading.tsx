import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Identity } from "@/lib/domain/bottle";
import { formatSubtitle } from "@/lib/domain/format-bottle";
import type { Photo } from "@/lib/domain/photo";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import type { IllustratedBottle } from "./BottleIllustration";
import { BottleThumbnail } from "./BottleThumbnail";
import { useStackedLayout } from "../use-stacked-layout";

interface BottleHeadingProps {
  bottle: Identity & IllustratedBottle;
  photo?: Photo;
  subtitle?: string;
  isDimmed?: boolean;
  /** A third line, below the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The thumbnail and names that every kind of row starts with. */
export function BottleHeading({
  bottle,
  photo,
  subtitle,
  isDimmed,
  children,
  trailing,
}: BottleHeadingProps) {
  const isStacked = useStackedLayout();
  const color = isDimmed ? "onSurfaceVariant" : "onSurface";
  return (
    <View style={styles.heading}>
      {!isStacked && <BottleThumbnail bottle={bottle} photo={photo} isDimmed={isDimmed} />}
      <View style={styles.names}>
        <AppText variant="titleMedium" color={color} numberOfLines={2}>
          {bottle.producer}
        </AppText>
        <AppText color={color} numberOfLines={2}>
          {subtitle ?? formatSubtitle(bottle)}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  names: { flex: 1 },
});
