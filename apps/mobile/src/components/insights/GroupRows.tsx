import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { InsightGroup } from "@/lib/domain/insights/insight-group";
import { spacing, TOUCH_TARGET } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { useStackedLayout } from "../use-stacked-layout";

const PAGE_SIZE = 20;

interface GroupRowsProps<Group> {
  groups: readonly Group[];
  initialCount: number;
  formatValue: (group: Group) => string;
  formatDetail?: (group: Group) => string;
  renderMarker?: (group: Group) => ReactNode;
  renderBar?: (group: Group) => ReactNode;
  onPress: (group: Group) => void;
}

/** One labeled row per group. These rows are also the text equivalent of a chart. */
export function GroupRows<Group extends InsightGroup>({
  groups,
  initialCount,
  formatValue,
  formatDetail,
  renderMarker,
  renderBar,
  onPress,
}: GroupRowsProps<Group>) {
  const isStacked = useStackedLayout();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <View>
      {groups.slice(0, visibleCount).map((group) => (
        <Touchable
          key={group.key}
          role="button"
          aria-label={`${group.label}: ${formatValue(group)}`}
          accessibilityHint={formatDetail?.(group)}
          onPress={() => onPress(group)}
          style={styles.row}
        >
          <View style={styles.line}>
            {renderMarker?.(group)}
            <AppText numberOfLines={isStacked ? undefined : 2} style={styles.label}>
              {group.label}
            </AppText>
            {formatDetail && !isStacked && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {formatDetail(group)}
              </AppText>
            )}
            <AppText variant="labelLarge" style={styles.value}>
              {formatValue(group)}
            </AppText>
          </View>
          {formatDetail && isStacked && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {formatDetail(group)}
            </AppText>
          )}
          {renderBar?.(group)}
        </Touchable>
      ))}
      {groups.length > visibleCount && (
        <AppButton
          mode="text"
          isCompact
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: "center", gap: spacing.xs, paddingVertical: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1, minWidth: 0 },
  value: { fontSize: 14 },
});
