import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useShelfQuery } from "@/hooks/use-shelf-query";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { openBottle } from "@/lib/navigation";
import { SCREEN_MARGIN, spacing } from "@/lib/theme/metrics";
import { BottleCard } from "../bottle/BottleCard";
import { CardList } from "../CardList";
import { NoMatchesState } from "../NoMatchesState";
import { SectionLabel } from "../SectionLabel";
import { UnreadableDataNotice } from "../UnreadableDataNotice";
import { ShelfControls } from "./ShelfControls";
import { ShelfGridRow } from "./ShelfGridRow";
import { ShelfSummaryCard } from "./ShelfSummaryCard";

const GRID_CELL_WIDTH = 88;

/** A card, or one shelf of the grid.  */
type ShelfRow = BottleEntry | BottleEntry[];

function toGridRows(entries: readonly BottleEntry[], columnCount: number): BottleEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function getRowKey(row: ShelfRow, index: number): string {
  return Array.isArray(row) ? `grid-row-${index}` : row.bottle.id;
}

export function ShelfList({ entries }: { entries: readonly BottleEntry[] }) {
  const { proofUnit, shelfView } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(
    4,
    Math.max(2, Math.floor((width - 2 * SCREEN_MARGIN) / (GRID_CELL_WIDTH * fontScale))),
  );
  const query = useShelfQuery(entries);
  const { items, matchKind } = query.result;
  const rows: readonly ShelfRow[] = shelfView === "grid" ? toGridRows(items, columnCount) : items;

  function renderRow({ item: row }: { item: ShelfRow }) {
    if (!Array.isArray(row))
      return <BottleCard entry={row} proofUnit={proofUnit} onPress={openBottle} />;
    return (
      <ShelfGridRow
        entries={row}
        columnCount={columnCount}
        proofUnit={proofUnit}
        onPress={openBottle}
      />
    );
  }

  return (
    <CardList
      key={shelfView}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      initialNumToRender={shelfView === "grid" ? 3 : 6}
      maxToRenderPerBatch={shelfView === "grid" ? 2 : 6}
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
