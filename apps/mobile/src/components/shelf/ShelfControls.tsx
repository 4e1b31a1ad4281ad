import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { ShelfQuery } from "@/hooks/use-shelf-query";
import type { ShelfSort } from "@/lib/domain/shelf-sort";
import { spacing } from "@/lib/theme/metrics";
import { STATUS_OPTIONS } from "../bottle/bottle-options";
import { KindChips } from "../bottle/KindChips";
import { Chip, ChipScroller } from "../Chip";
import { HeaderButton } from "../HeaderButton";
import { OptionSheet } from "../OptionSheet";
import { SearchField } from "../SearchField";
import { LocationButton } from "./LocationButton";

/** The narrowest screen, at the default font size, on which the full placeholder fits. */
const FULL_PLACEHOLDER_WIDTH = 390;

const SORT_OPTIONS: { value: ShelfSort; label: string; description: string }[] = [
  { value: "recent", label: "Recently added", description: "Newest first" },
  { value: "producer", label: "Producer", description: "A to Z" },
  { value: "vintage", label: "Vintage", description: "Youngest first" },
  { value: "rating", label: "Rating", description: "Highest first" },
  { value: "price", label: "Price", description: "Highest first, by currency" },
];

export function ShelfControls({ query }: { query: ShelfQuery }) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { filter, setFilter } = query;
  const [isSortSheetOpen, setSortSheetOpen] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label="Search your shelf"
            placeholder={
              width / fontScale >= FULL_PLACEHOLDER_WIDTH ? "Producer, name or region" : "Search"
            }
            value={query.searchText}
            onChange={query.setSearchText}
          />
        </View>
        <LocationButton
          location={filter.storageLocation}
          onChange={(storageLocation) => setFilter({ ...filter, storageLocation })}
        />
        <HeaderButton
          icon="sort"
          label="Sort"
          containerColor={colors.surfaceVariant}
          onPress={() => setSortSheetOpen(true)}
        />
      </View>
      <ChipScroller>
        {filter.storageLocation && (
          <Chip
            icon="close"
            label={filter.storageLocation}
            accessibilityLabel={`Clear location: ${filter.storageLocation}`}
            isSelected
            onPress={() => setFilter({ ...filter, storageLocation: undefined })}
          />
        )}
        <KindChips kind={filter.kind} onChange={(kind) => setFilter({ ...filter, kind })} />
        <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={filter.status === value}
            onPress={() =>
              setFilter({ ...filter, status: filter.status === value ? undefined : value })
            }
          />
        ))}
      </ChipScroller>
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS.map(({ value, ...option }) => ({
            ...option,
            isSelected: value === query.sort,
            onPress: () => query.setSort(value),
          }))}
          onDismiss={() => setSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  searchRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  search: { flex: 1 },
  divider: { width: 1, height: 20 },
});
