import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useShelfQuery } from "@/hooks/use-shelf-query";
import { getBottleId, type BottleEntry } from "@/lib/domain/bottle-entry";
import { openBottle } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { BottleCard } from "../bottle/BottleCard";
import { CardList } from "../CardList";
import { NoMatchesState } from "../NoMatchesState";
import { SectionLabel } from "../SectionLabel";
import { UnreadableDataNotice } from "../UnreadableDataNotice";
import { ShelfControls } from "./ShelfControls";
import { ShelfSummaryCard } from "./ShelfSummaryCard";

export function ShelfList({ entries }: { entries: readonly BottleEntry[] }) {
  const { proofUnit } = useSettings();
  const query = useShelfQuery(entries);
  const { items, matchKind } = query.result;
  return (
    <CardList
      data={items}
      keyExtractor={getBottleId}
      renderItem={({ item }) => (
        <BottleCard entry={item} proofUnit={proofUnit} onPress={openBottle} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <UnreadableDataNotice />
          <ShelfSummaryCard entries={entries} />
          <View>
            <ShelfControls query={query} />
            {matchKind === "close" && <SectionLabel>Close matches</SectionLabel>}
          </View>
        </View>
      }
      ListEmptyComponent={
        matchKind === "none" ? (
          <NoMatchesState
            message="No bottle fits this search and these filters."
            clearLabel="Clear filters"
            onClear={query.clearFilters}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: 6 } });
