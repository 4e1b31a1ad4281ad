import type { Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatTitle } from "@/lib/domain/format-bottle";
import type { ProofUnit } from "@/lib/domain/settings";
import { listShareLines } from "@/lib/domain/share-text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { BottleIllustration } from "../bottle/BottleIllustration";
import { StoredPhoto } from "../bottle/StoredPhoto";

interface ShareCardProps {
  entry: BottleEntry;
  proofUnit: ProofUnit;
  ref: Ref<View>;
}

/** The image that is shared. Its corners are square, because JPEG has no transparency. */
export function ShareCard({ entry, proofUnit, ref }: ShareCardProps) {
  const colors = useColors();
  const { bottle, photos } = entry;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: colors.background }}>
      <View style={[styles.picture, { backgroundColor: colors[`${bottle.kind}Container`] }]}>
        {photos[0] ? (
          <StoredPhoto photo={photos[0]} />
        ) : (
          <BottleIllustration bottle={bottle} height={170} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="titleLarge">{formatTitle(bottle)}</AppText>
        {listShareLines(entry, proofUnit).map((line) => (
          <AppText key={line} color="onSurfaceVariant">
            {line}
          </AppText>
        ))}
        <AppText variant="labelSmall" color="primary" style={styles.appName}>
          Dramvine
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 200, alignItems: "center", justifyContent: "center" },
  text: { gap: 2, padding: spacing.lg },
  appName: { marginTop: spacing.sm },
});
