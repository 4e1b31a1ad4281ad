import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useColors } from "@/hooks/use-colors";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { BOTTLE_KINDS, BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import { formatTotal } from "@/lib/domain/money";
import { summarizeShelf } from "@/lib/domain/shelf-summary";
import { formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Figure } from "../Figure";

export function ShelfSummaryCard({ entries }: { entries: readonly BottleEntry[] }) {
  const colors = useColors();
  const { defaultCurrency } = useSettings();
  const { countByKind, countByStatus, totalsPaid } = summarizeShelf(entries, defaultCurrency);
  const [mainTotal = { currency: defaultCurrency, amount: 0 }, ...otherTotals] = totalsPaid;
  return (
    <Card>
      <View style={styles.figures}>
        {BOTTLE_KINDS.map((kind) => (
          <Figure
            key={kind}
            label={kind}
            labelColor={kind}
            value={formatInteger(countByKind[kind])}
          />
        ))}
        <Figure
          label="total paid"
          labelColor="onSurfaceVariant"
          value={formatTotal(mainTotal)}
          isEndAligned
        />
      </View>
      {otherTotals.length > 0 && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.otherTotals}>
          {otherTotals.map((total) => `+\u00A0${formatTotal(total)}`).join("  ")}
        </AppText>
      )}
      <View aria-hidden style={styles.bar}>
        {BOTTLE_STATUSES.filter((status) => countByStatus[status] > 0).map((status) => (
          <View
            key={status}
            style={[
              styles.barSegment,
              {
                flexGrow: countByStatus[status],
                backgroundColor: colors[status === "empty" ? "glassEdge" : status],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.statusCounts}>
        {BOTTLE_STATUSES.map((status) => (
          <AppText key={status} variant="bodySmall" color="onSurfaceVariant">
            <AppText variant="labelMedium" color={status}>
              {formatInteger(countByStatus[status])}
            </AppText>{" "}
            {status}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  otherTotals: { marginTop: -spacing.sm, textAlign: "right" },
  bar: { flexDirection: "row", gap: 2, height: 6, borderRadius: 3, overflow: "hidden" },
  barSegment: { minWidth: 4 },
  statusCounts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
});
