import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import {
  countByLocation,
  countByType,
  countUnpricedOnHand,
  sumValueOnHand,
} from "@/lib/domain/insights/holdings";
import type { InsightGroup } from "@/lib/domain/insights/insight-group";
import { formatTotal } from "@/lib/domain/money";
import { formatCount, formatInteger } from "@/lib/domain/text";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { getBottleArtwork } from "../bottle/bottle-artwork";
import { ProgressBar } from "../ProgressBar";
import { ColorDot } from "./ColorDot";
import { DonutChart } from "./DonutChart";
import { GroupRows } from "./GroupRows";
import { InsightCard } from "./InsightCard";
import { openSelection } from "./open-selection";

const LEGEND_MIN_WIDTH = 150;

interface CardProps {
  entries: readonly BottleEntry[];
}

function formatBottleCount({ value }: InsightGroup): string {
  return formatInteger(value);
}

export function TypesCard({ entries }: CardProps) {
  const { fontScale } = useWindowDimensions();
  const groups = countByType(entries).map((group) => ({
    ...group,
    color: getBottleArtwork(group.key).liquidColor,
  }));
  const bottleCount = groups.reduce((count, { value }) => count + value, 0);
  const openGroup = (group?: InsightGroup) =>
    group && openSelection({ figure: "type", key: group.key });
  return (
    <InsightCard
      title="What's on the shelf"
      emptyMessage={groups.length === 0 && "Sealed and open bottles are counted here, by type."}
    >
      <View style={styles.chartRow}>
        <DonutChart
          segments={groups}
          centerText={formatInteger(bottleCount)}
          accessibilityLabel={`${formatCount(bottleCount, "bottle")} on hand, by type`}
          onPressSegment={(index) => openGroup(groups[index])}
        />
        <View style={{ flexGrow: 1, flexBasis: LEGEND_MIN_WIDTH * fontScale }}>
          <GroupRows
            groups={groups}
            initialCount={4}
            formatValue={formatBottleCount}
            renderMarker={({ color }) => <ColorDot color={color} />}
            onPress={openGroup}
          />
        </View>
      </View>
    </InsightCard>
  );
}

export function LocationsCard({ entries }: CardProps) {
  const groups = countByLocation(entries);
  const largestCount = groups.reduce((count, { value }) => Math.max(count, value), 0);
  return (
    <InsightCard
      title="Where they are"
      emptyMessage={
        groups.length === 0 &&
        "Give a bottle a storage location, under More details, to see what is where."
      }
    >
      <GroupRows
        groups={groups}
        initialCount={5}
        formatValue={formatBottleCount}
        renderBar={({ key, value }) => (
          <ProgressBar fraction={value / largestCount} color={key === "" ? "outline" : "primary"} />
        )}
        onPress={({ key }) => openSelection({ figure: "location", key })}
      />
    </InsightCard>
  );
}

export function ValueCard({ entries }: CardProps) {
  const groups = sumValueOnHand(entries, useSettings().defaultCurrency);
  const unpricedCount = countUnpricedOnHand(entries);
  return (
    <InsightCard
      title="Value on hand"
      emptyMessage={
        groups.length === 0 &&
        "Enter a price per bottle to see what your sealed and open bottles cost."
      }
    >
      <AppText variant="bodySmall" color="onSurfaceVariant">
        At the prices you paid
        {unpricedCount > 0 &&
          `, leaving out ${formatCount(unpricedCount, "bottle")} without a price`}
        .
      </AppText>
      <GroupRows
        groups={groups}
        initialCount={4}
        formatValue={({ key, value }) => formatTotal({ currency: key, amount: value })}
        onPress={({ key }) => openSelection({ figure: "value", key })}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  chartRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
});
