import { StyleSheet, View } from "react-native";
import { formatInteger } from "@/lib/domain/text";
import type { ImportPlan } from "@/lib/import/import-types";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Figure } from "../Figure";

export function countPlannedRecords({ bottles, addedTastings, wishlistItems }: ImportPlan) {
  return {
    bottles: bottles.reduce((count, bottle) => count + bottle.quantity, 0),
    tastings: bottles.reduce(
      (count, bottle) => count + bottle.tastings.length,
      addedTastings.length,
    ),
    wishlist: wishlistItems.length,
  };
}

export function ImportCounts({ plan, fileName }: { plan: ImportPlan; fileName: string }) {
  return (
    <Card>
      <View style={styles.figures}>
        {Object.entries(countPlannedRecords(plan)).map(([label, count]) => (
          <Figure
            key={label}
            label={label}
            labelColor={count > 0 ? "primary" : "onSurfaceVariant"}
            value={formatInteger(count)}
          />
        ))}
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {plan.formatName} · {fileName}
        {"\n"}Nothing is added until you tap Import.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
});
