import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import type { Bottle } from "@/lib/domain/bottle";
import { listBottleFacts, type BottleFact } from "@/lib/domain/bottle-facts";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";

/** The narrowest screen, at the default font size, on which a full date fits a third of the card. */
const THREE_COLUMN_WIDTH = 360;

function Fact({ label, value, columnCount }: BottleFact & { columnCount: number }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.fact, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <AppText variant="labelSmall" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="bodyLarge" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function BottleFactsCard({ bottle }: { bottle: Bottle }) {
  const { proofUnit } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= THREE_COLUMN_WIDTH ? 3 : 2;
  return (
    <Card style={styles.card}>
      {listBottleFacts(bottle, proofUnit).map((fact) => (
        <Fact key={fact.label} {...fact} columnCount={fact.isWide ? 1 : columnCount} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, rowGap: spacing.md },
  value: { fontSize: 15 },
  fact: { gap: 2, paddingRight: spacing.xs },
});
