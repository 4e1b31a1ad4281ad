import { StyleSheet, View } from "react-native";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatTypeAndRegion } from "@/lib/domain/format-bottle";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";

export function BottleTitle({ entry: { bottle } }: { entry: BottleEntry }) {
  return (
    <View>
      <AppText variant="labelSmall" color={bottle.kind}>
        {formatTypeAndRegion(bottle)}
      </AppText>
      <View style={styles.row}>
        <View style={styles.names}>
          <AppText role="heading" variant="headlineMedium">
            {bottle.producer}
          </AppText>
          {bottle.name && (
            <AppText variant="bodyLarge" color="onSurfaceVariant">
              {bottle.name}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, marginTop: 2 },
  names: { flex: 1, gap: 2 },
});
