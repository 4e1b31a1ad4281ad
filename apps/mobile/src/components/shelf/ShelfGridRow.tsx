import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { describeEntry, formatBatch, formatVintageOrStrength } from "@/lib/domain/format-bottle";
import type { ProofUnit } from "@/lib/domain/settings";
import { capitalizeText, formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { BottleIllustration } from "../bottle/BottleIllustration";
import { Touchable } from "../Touchable";
import { ShelfBoard } from "./ShelfBoard";

const BOTTLE_HEIGHT = 128;

interface GridProps {
  columnCount: number;
  proofUnit: ProofUnit;
  onPress: (bottleId: string) => void;
}

const GridBottle = memo(function GridBottle({
  entry,
  columnCount,
  proofUnit,
  onPress,
}: GridProps & { entry: BottleEntry }) {
  const { bottle } = entry;
  return (
    <Touchable
      testID="grid-bottle"
      role="button"
      aria-label={describeEntry(entry, proofUnit)}
      onPress={() => onPress(bottle.id)}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <BottleIllustration bottle={bottle} labelPhoto={entry.photos[0]} height={BOTTLE_HEIGHT} />
      {bottle.quantity > 1 && (
        <View style={styles.quantity}>
          <Badge tone="empty" label={`×${formatInteger(bottle.quantity)}`} />
        </View>
      )}
      <AppText variant="labelMedium" numberOfLines={2} style={[styles.caption, styles.producer]}>
        {bottle.producer}
      </AppText>
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.caption}
      >
        {formatBatch(bottle) ?? formatVintageOrStrength(bottle, proofUnit)}
      </AppText>
      {bottle.status !== "sealed" && (
        <AppText variant="labelMedium" color={bottle.status} style={styles.caption}>
          {capitalizeText(bottle.status)}
        </AppText>
      )}
    </Touchable>
  );
});

export function ShelfGridRow({
  entries,
  ...gridProps
}: GridProps & { entries: readonly BottleEntry[] }) {
  return (
    <View style={styles.row}>
      <View style={styles.board}>
        <ShelfBoard />
      </View>
      {entries.map((entry) => (
        <GridBottle key={entry.bottle.id} entry={entry} {...gridProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginBottom: spacing.md },
  board: { position: "absolute", top: BOTTLE_HEIGHT, left: 0, right: 0 },
  cell: { alignItems: "center", paddingHorizontal: 2 },
  quantity: { position: "absolute", top: spacing.md, right: 0 },
  producer: { marginTop: 10 },
  caption: { maxWidth: "100%", fontSize: 12, lineHeight: 16, textAlign: "center" },
});
